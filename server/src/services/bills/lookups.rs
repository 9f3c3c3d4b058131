//! A lookup stores its terms, and the payment cites it, so the driver pays what she was shown.

use jiff::civil::Date;
use jiff::{SignedDuration, ToSpan};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::domain::bills::{
    get_clearing_date, get_last_schedule_date, get_payment_deadline, list_holidays,
};
use crate::domain::formats::boleto::Boleto;
use crate::domain::formats::tax_id::mask_document;
use crate::domain::formats::text::clean_single_line;
use crate::domain::time::{get_brasilia_date, get_brasilia_instant};
use crate::error::{Refusal, Result};
use crate::gateway::bills::{BoletoStatus, RegisteredBoleto, look_up_boleto};
use crate::schemas::bills::{BillCalendar, BillLookup, BillStatus, BillTerms};
use crate::state::AppState;

const LOOKUP_LIFETIME: SignedDuration = SignedDuration::from_mins(15);

pub(super) const BILL_ALREADY_PAID: Refusal =
    Refusal::new(409, "bill_already_paid", "Esta conta já foi paga.");
const BILL_NOT_FOUND: Refusal = Refusal::new(
    404,
    "bill_not_found",
    "Este boleto não está registrado. Confira com quem fez a cobrança.",
);
const BILL_CANCELLED: Refusal = Refusal::new(
    422,
    "bill_cancelled",
    "Este boleto não vale mais. Peça a segunda via a quem fez a cobrança.",
);

pub async fn look_up_bill(
    state: &AppState,
    account_id: Uuid,
    boleto_code: &str,
) -> Result<BillLookup> {
    let current_time = state.clock.now();
    let today = get_brasilia_date(current_time);
    let terms = fetch_terms(state, boleto_code, today).await?;

    // The amounts hold for today only.
    let midnight = get_brasilia_instant(today.saturating_add(1.day()), 0);
    let expires_at = (current_time + LOOKUP_LIFETIME).min(midnight);
    let mut connection = state.pool.acquire().await?;
    let lookup_id =
        db::bills::lookups::insert_lookup(&mut connection, account_id, &terms, expires_at).await?;
    let scheduled_for =
        db::bills::schedules::find_scheduled_date(&mut connection, account_id, &terms.barcode)
            .await?;
    Ok(BillLookup {
        lookup_id,
        expires_at,
        lookup_date: today,
        clearing_date: get_clearing_date(current_time, state.config.bill_cutoff_time),
        calendar: build_calendar(&terms, today),
        scheduled_for,
        terms,
    })
}

pub async fn delete_expired_lookups(state: &AppState) -> Result<usize> {
    let mut connection = state.pool.acquire().await?;
    Ok(db::bills::lookups::delete_expired_lookups(&mut connection, state.clock.now()).await?)
}

/// Returns the issuer's terms for `today`, or refuses a bill that cannot be paid.
pub(super) async fn fetch_terms(
    state: &AppState,
    boleto_code: &str,
    today: Date,
) -> Result<BillTerms> {
    let boleto = Boleto::parse(boleto_code)?;
    require_unpaid(&mut *state.pool.acquire().await?, boleto.barcode()).await?;
    let Some(registered) = look_up_boleto(&state.gateway, &boleto, today).await? else {
        return Err(BILL_NOT_FOUND.with_detail("the barcode is not in the registry").into());
    };
    match registered.status {
        BoletoStatus::Payable => Ok(build_terms(&boleto, registered)),
        BoletoStatus::Paid => Err(BILL_ALREADY_PAID.with_detail("registry status is paid").into()),
        BoletoStatus::Cancelled => {
            Err(BILL_CANCELLED.with_detail("registry status is cancelled").into())
        }
    }
}

/// Checks our own payments, of which the registry learns only when they clear.
pub(super) async fn require_unpaid(connection: &mut PgConnection, barcode: &str) -> Result<()> {
    let Some(status) = db::bills::records::find_payment_status(connection, barcode).await? else {
        return Ok(());
    };
    let problem = BILL_ALREADY_PAID.with_detail(format!("a bill with this barcode is {status:?}"));
    Err(match status {
        BillStatus::Pending => problem.with_title("Esta conta já tem um pagamento em andamento."),
        _ => problem,
    }
    .into())
}

fn build_terms(boleto: &Boleto, registered: RegisteredBoleto) -> BillTerms {
    BillTerms {
        barcode: boleto.barcode().to_owned(),
        digitable_line: boleto.format_display(),
        payee: clean_single_line(&registered.payee_name),
        payee_doc_masked: mask_document(&registered.payee_document.unwrap_or_default()),
        institution: clean_single_line(&registered.institution.unwrap_or_default()),
        due_date: registered.due_date,
        payment_deadline: registered.due_date.map(|date| get_payment_deadline(boleto, date)),
        amounts: registered.amounts,
    }
}

fn build_calendar(terms: &BillTerms, today: Date) -> Option<BillCalendar> {
    let first_date = today.saturating_add(1.day());
    let last_date = get_last_schedule_date(today, terms.payment_deadline);
    (!terms.is_overdue(today) && first_date <= last_date).then(|| BillCalendar {
        first_date,
        last_date,
        holidays: list_holidays(first_date, last_date),
    })
}
