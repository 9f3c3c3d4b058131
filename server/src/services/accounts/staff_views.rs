//! What staff read about a driver. Personal data is masked here, before it leaves the server.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::db::accounts::drivers::{self, DriverRecord};
use crate::db::accounts::search;
use crate::db::cards::authorisations::list_recent_authorisations;
use crate::db::cards::lifecycle::list_all_cards;
use crate::domain::account::BRANCH;
use crate::domain::formats::text::{clean_single_line, sanitise_labelled_text};
use crate::domain::onboarding::birth_date::calculate_age;
use crate::domain::time::get_brasilia_date;
use crate::error::{OrNotFound, Result};
use crate::schemas::accounts::staff::{RevealedPersonalData, StaffDriver, StaffDriverDetail};
use crate::schemas::audit::{AuditAction, NewAuditEntry};
use crate::schemas::cards::overview::Card;
use crate::schemas::pagination::{Cursor, Page};
use crate::services::audit::record_audit_entry;
use crate::services::text_input::{require_line, require_reason};
use crate::services::unit_of_work::UnitOfWork;
use crate::state::AppState;

/// The longest e-mail address.
const MAX_QUERY_LENGTH: usize = 254;

pub async fn search_drivers(
    connection: &mut PgConnection,
    query: &str,
    cursor: Cursor,
) -> Result<Page<StaffDriver>> {
    let query = clean_single_line(&sanitise_labelled_text(query));
    let account_ids = if query.is_empty() {
        search::list_account_ids(connection, cursor.id).await?
    } else {
        let query = require_line("query", &query, MAX_QUERY_LENGTH)?;
        search::search_account_ids(connection, &query, cursor.id).await?
    };
    let drivers = drivers::list_drivers(connection, &account_ids).await?;
    let rows = drivers.iter().map(mask_driver).collect();
    Ok(Page::from_rows(rows, |driver| Cursor::new(driver.created_at, driver.account_id)))
}

pub async fn get_driver_detail(
    connection: &mut PgConnection,
    account_id: Uuid,
    current_time: Timestamp,
) -> Result<StaffDriverDetail> {
    let driver = drivers::find_driver(connection, account_id).await?.or_not_found("driver")?;
    let account = db::home::get_account_summary(connection, account_id, current_time).await?;
    let pin_lock = account.get_pin_lock();
    let cards = list_all_cards(connection, account_id).await?;
    Ok(StaffDriverDetail {
        summary: mask_driver(&driver),
        birth_date: driver.birth_date,
        age: calculate_age(driver.birth_date, get_brasilia_date(current_time)),
        branch: BRANCH.to_owned(),
        number: account.number.to_string(),
        balance_cents: account.balance_cents,
        held_cents: account.held_cents,
        receivable_cents: account.receivable_cents,
        pin_locked_until: pin_lock.get_lock_end(current_time),
        is_pin_recovery_required: pin_lock.is_recovery_required(),
        session_last_used_at: db::sessions::find_last_full_session_use(connection, account_id)
            .await?,
        cards: cards.into_iter().map(|card| Card { delivery_address: None, ..card }).collect(),
        card_authorisations: list_recent_authorisations(connection, account_id).await?,
    })
}

pub async fn reveal_personal_data(
    state: &AppState,
    staff_id: Uuid,
    account_id: Uuid,
    reason: &str,
) -> Result<RevealedPersonalData> {
    let entry = NewAuditEntry::new(staff_id, AuditAction::PersonalDataRevealed, account_id)
        .with_reason(require_reason(reason)?);
    let mut work = UnitOfWork::begin(state).await?;
    let driver = drivers::find_driver(&mut work, account_id).await?.or_not_found("driver")?;
    record_audit_entry(&mut work, entry).await?;
    work.commit().await?;
    Ok(RevealedPersonalData {
        cpf: driver.cpf.format_display(),
        phone: driver.phone.format_display(),
        email: driver.email.format_display(),
        address: driver.address.0,
    })
}

fn mask_driver(driver: &DriverRecord) -> StaffDriver {
    StaffDriver {
        account_id: driver.account_id,
        name: driver.name.format_display(),
        cpf_masked: driver.cpf.format_masked(),
        phone_masked: driver.phone.format_masked(),
        email_masked: driver.email.format_masked(),
        city: driver.address.city.clone(),
        uf: driver.address.uf.clone(),
        status: driver.status,
        kyc_status: driver.kyc_status,
        created_at: driver.created_at.to_sqlx(),
    }
}
