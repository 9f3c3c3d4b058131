use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ticket_kind", rename_all = "snake_case")]
pub enum TicketKind {
    DriverReport,
    LateSettlement,
    PriceDeviation,
    LongFillUp,
    UnknownPayment,
    CardShortfall,
    ClosedAccountCredit,
}

pub struct NewTicket {
    pub kind: TicketKind,
    pub account_id: Uuid,
    pub transaction_id: Option<Uuid>,
    pub fuel_order_id: Option<Uuid>,
    /// Portuguese text for staff.
    pub description: String,
}
