use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::secret::Secret;
use crate::domain::cents::Cents;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BillLookupQuery {
    /// The barcode or the digitable line, as scanned, typed or pasted.
    pub boleto_code: String,
}

/// The amounts that the issuer of an open-amount bill accepts, both included.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillAmountRange {
    pub min_cents: Cents,
    pub max_cents: Cents,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillAmounts {
    /// Before any fine, interest or discount. In the lookup of an open-amount bill, the issuer's
    /// suggestion or 0.
    pub amount_cents: Cents,
    pub fine_cents: Cents,
    pub interest_cents: Cents,
    pub discount_cents: Cents,
    /// What the driver pays.
    pub total_cents: Cents,
    /// Null unless the payer chooses the amount.
    pub amount_range: Option<BillAmountRange>,
}

/// What the driver is shown and approves. It is stored as JSON, so a new field needs a default.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillTerms {
    pub barcode: String,
    /// Grouped as it is printed.
    pub digitable_line: String,
    pub payee: String,
    pub payee_doc_masked: String,
    pub institution: String,
    pub due_date: Option<Date>,
    /// The last day on which a payment clears without a fine.
    pub payment_deadline: Option<Date>,
    #[serde(flatten)]
    pub amounts: BillAmounts,
}

impl BillTerms {
    pub fn is_overdue(&self, today: Date) -> bool {
        self.due_date.is_some_and(|due_date| due_date < today)
    }
}

/// The days for which a bill can be scheduled. A weekend or a holiday moves to the next other day.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillCalendar {
    pub first_date: Date,
    pub last_date: Date,
    pub holidays: Vec<Date>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillLookup {
    pub lookup_id: Uuid,
    pub expires_at: Timestamp,
    #[serde(flatten)]
    pub terms: BillTerms,
    /// The day, in Brasília, for which the amounts hold.
    pub lookup_date: Date,
    /// The day on which a payment made now clears.
    pub clearing_date: Date,
    /// Null if the bill cannot be scheduled.
    pub calendar: Option<BillCalendar>,
    /// The day for which the driver has already scheduled this bill.
    pub scheduled_for: Option<Date>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillPaymentRequest {
    pub lookup_id: Uuid,
    /// For an open-amount bill. Any other bill accepts only its `totalCents`.
    pub amount_cents: Option<Cents>,
    /// Without it, the bill is paid now.
    pub scheduled_for: Option<Date>,
    pub pin: Secret,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bill_status", rename_all = "snake_case")]
pub enum BillStatus {
    Scheduled,
    /// Debited, and waiting for the gateway's result.
    Pending,
    Paid,
    Failed,
    Cancelled,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Bill {
    pub id: Uuid,
    pub account_id: Uuid,
    pub status: BillStatus,
    /// As paid if there is a transaction, and otherwise as approved.
    #[serde(flatten)]
    #[schema(value_type = BillTerms)]
    pub terms: Json<BillTerms>,
    /// The day on which the schedule runs: the requested day, or the next clearing day.
    pub scheduled_for: Option<jiff_sqlx::Date>,
    pub next_attempt_at: Option<jiff_sqlx::Timestamp>,
    /// Why the last attempt failed, in Portuguese.
    pub failure_reason: Option<String>,
    pub transaction_id: Option<Uuid>,
    pub clearing_date: Option<jiff_sqlx::Date>,
    pub created_at: jiff_sqlx::Timestamp,
}
