//! The sections of a driver's data export, oldest record first.

use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

pub async fn export_transactions(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
               'id', id, 'type', transaction_type, 'direction', direction, 'status', status,
               'amountCents', amount_cents, 'counterpartyName', counterparty_name,
               'counterpartyInstitution', counterparty_institution, 'description', description,
               'endToEndId', end_to_end_id, 'createdAt', created_at) AS "record!"
           FROM transactions WHERE account_id = $1 ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn export_notifications(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object('title', title, 'body', body, 'createdAt', created_at)
                      AS "record!"
           FROM notifications WHERE account_id = $1 ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn export_identity_reviews(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
               'kind', kind, 'status', status, 'rejectionReason', rejection_reason,
               'createdAt', created_at) AS "record!"
           FROM identity_reviews WHERE account_id = $1 ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn export_fuel_orders(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
               'stationName', (SELECT name FROM stations WHERE stations.id = station_id),
               'status', status, 'fuelType', fuel_type, 'maxCents', max_cents,
               'litresMilli', litres_milli, 'finalCents', final_cents,
               'cashbackCents', cashback_cents, 'odometerKm', odometer_km,
               'createdAt', created_at) AS "record!"
           FROM fuel_orders WHERE account_id = $1 ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

/// Omits what the app hides too: unanswered system tickets, and system tickets' descriptions.
pub async fn export_tickets(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Value>> {
    sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
               'protocolNumber', protocol_number::text, 'status', status, 'createdAt', created_at,
               'description', CASE WHEN kind = 'driver_report' THEN description END,
               'messages', ARRAY(
                   SELECT jsonb_build_object(
                       'isFromStaff', staff_id IS NOT NULL, 'text', text, 'createdAt', created_at)
                   FROM ticket_messages WHERE ticket_id = tickets.id ORDER BY created_at, id)
           ) AS "record!"
           FROM tickets WHERE account_id = $1 AND (kind = 'driver_report' OR has_answer)
           ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}
