//! Creates and cancels schedules. A schedule reserves no money.

use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use crate::db;
use crate::db::bills::records::{find_bill, save_bill};
use crate::domain::bills::{FIRST_ATTEMPT_HOUR, get_last_schedule_date};
use crate::domain::formats::calendar::get_execution_date;
use crate::domain::time::{get_brasilia_date, get_brasilia_instant};
use crate::error::{OrNotFound, Problem, Refusal, Result, convert_violation};
use crate::schemas::bills::{Bill, BillStatus, BillTerms};
use crate::services::ledger::{self, LockedAccount};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

const MAX_SCHEDULED_BILLS: i64 = 100;

const BILL_OVERDUE: Refusal =
    Refusal::new(422, "bill_overdue", "Conta vencida não pode ser agendada. Pague agora.");
const BILL_ALREADY_SCHEDULED: Refusal =
    Refusal::new(409, "bill_already_scheduled", "Você já agendou esta conta.");
const SCHEDULE_LIMIT_REACHED: Refusal = Refusal::new(
    422,
    "schedule_limit_reached",
    "Você chegou ao limite de contas agendadas. Cancele uma para agendar outra.",
);
const BILL_NOT_SCHEDULED: Refusal = Refusal::new(
    409,
    "bill_not_scheduled",
    "Este agendamento já foi processado e não pode ser cancelado.",
);

/// Cancels a scheduled bill. A repeat gives the same result.
pub async fn cancel_bill(state: &AppState, account_id: Uuid, bill_id: Uuid) -> Result<Bill> {
    let mut work = UnitOfWork::begin(state).await?;
    let (_, mut bill) = lock_bill(&mut work, account_id, bill_id).await?;
    if !matches!(bill.status, BillStatus::Scheduled | BillStatus::Cancelled) {
        return Err(BILL_NOT_SCHEDULED.with_detail(format!("status is {:?}", bill.status)).into());
    }
    bill.status = BillStatus::Cancelled;
    bill.next_attempt_at = None;
    bill.failure_reason = None;
    save_bill(&mut work, &bill).await?;
    work.commit().await?;
    Ok(bill)
}

pub async fn cancel_all_schedules(work: &mut UnitOfWork, account: &LockedAccount) -> Result<()> {
    Ok(db::bills::schedules::cancel_schedules(work, account.id, None).await?)
}

/// Locks the account, which guards its bills too, and reads the bill.
pub(super) async fn lock_bill(
    work: &mut UnitOfWork,
    account_id: Uuid,
    bill_id: Uuid,
) -> Result<(LockedAccount, Bill)> {
    let account = ledger::lock_account(work, account_id).await?;
    Ok((account, find_bill(work, account_id, bill_id).await?.or_not_found("bill")?))
}

/// Saves a new `bill` to run on `requested_date`, or on the next clearing day.
pub(super) async fn schedule_bill(
    work: &mut UnitOfWork,
    bill: &mut Bill,
    requested_date: Date,
) -> Result<()> {
    require_schedulable(&bill.terms, requested_date, get_brasilia_date(work.current_time))?;
    let bill_count = db::bills::schedules::count_scheduled_bills(work, bill.account_id).await?;
    if bill_count >= MAX_SCHEDULED_BILLS {
        let detail = format!("an account has at most {MAX_SCHEDULED_BILLS} scheduled bills");
        return Err(SCHEDULE_LIMIT_REACHED.with_detail(detail).into());
    }

    let execution_date = get_execution_date(requested_date);
    bill.scheduled_for = Some(execution_date.to_sqlx());
    bill.next_attempt_at = Some(get_brasilia_instant(execution_date, FIRST_ATTEMPT_HOUR).to_sqlx());
    save_bill(work, bill).await.map_err(|error| {
        let refusal = BILL_ALREADY_SCHEDULED.with_detail("the account has scheduled this barcode");
        convert_violation(error, "bills_scheduled_once", refusal)
    })
}

fn require_schedulable(terms: &BillTerms, requested_date: Date, today: Date) -> Result<()> {
    if terms.is_overdue(today) {
        return Err(BILL_OVERDUE.with_detail(format!("due_date precedes {today}")).into());
    }
    let last_date = get_last_schedule_date(today, terms.payment_deadline);
    let message = if requested_date < today {
        "Este dia já passou. Escolha outro.".to_owned()
    } else if requested_date > last_date {
        format!("Esta conta só pode ser agendada até {}.", last_date.strftime("%d/%m/%Y"))
    } else {
        return Ok(());
    };
    Err(Problem::from_invalid_field("scheduledFor", message).into())
}
