use jiff::SignedDuration;
use sqlx::PgPool;
use trecho_server::jobs::run_due_jobs;

use crate::support::app::TestApp;

const SEVEN_DAYS: SignedDuration = SignedDuration::from_hours(7 * 24);
const ONE_SECOND: SignedDuration = SignedDuration::from_secs(1);

#[sqlx::test]
async fn open_hold_is_listed_first_with_merchant_and_deadline(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    app.set_clock("2027-01-08T13:00:00Z");
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(card_id).send_authorisation(6_000).await;
    app.advance_clock(ONE_SECOND);
    app.build_purchase(card_id).send_capture(1_000).await;

    let hold = &driver.get("/cards").await.body["authorisations"][0];

    assert_eq!(
        [&hold["status"], &hold["merchantName"], &hold["expiresAt"]],
        ["held", "Restaurante do Gaúcho", "2027-01-15T13:00:00Z"]
    );
    assert_eq!(driver.get_account().await.card_held_cents.0, 6_000);
}

#[sqlx::test]
async fn reversal_releases_hold(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;

    purchase.send_reversal(6_000).await;

    assert_eq!(driver.get_balance_and_held().await, (10_000, 0));
}

#[sqlx::test]
async fn hold_expires_after_seven_days(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(card_id).send_authorisation(6_000).await;

    app.advance_clock(SEVEN_DAYS - ONE_SECOND);
    app.run_due_jobs().await;
    assert_eq!(driver.get_balance_and_held().await, (10_000, 6_000));

    app.advance_clock(ONE_SECOND);
    app.run_due_jobs().await;
    assert_eq!(driver.get_balance_and_held().await, (10_000, 0));
}

#[sqlx::test]
async fn two_replicas_expire_hold_once(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(card_id).send_authorisation(6_000).await;
    let (replica, _) = app.start_replica().await;
    app.advance_clock(SEVEN_DAYS);

    tokio::try_join!(run_due_jobs(&app.state), run_due_jobs(&replica)).unwrap();

    let notifications = driver.list_notifications().await;
    let titles: Vec<_> = notifications.iter().map(|notification| &notification["title"]).collect();
    assert_eq!(titles, ["Reserva do cartão liberada", "Compra aprovada"]);
}

#[sqlx::test]
async fn capture_after_expiry_debits(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_authorisation(6_000).await;
    app.advance_clock(SEVEN_DAYS);
    app.run_due_jobs().await;

    purchase.send_capture(6_000).await;

    assert_eq!(driver.get_balance_and_held().await, (4_000, 0));
}

#[sqlx::test]
async fn failed_expiry_does_not_block_later_holds(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (_, first_card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(first_card_id).send_authorisation(1_000).await;
    // The expiry of an authorisation whose hold has already ended fails on every run.
    sqlx::query("UPDATE holds SET status = 'released'").execute(&app.state.pool).await.unwrap();
    app.advance_clock(ONE_SECOND);
    let (driver, card_id) = app.create_cardholder(10_000).await;
    app.build_purchase(card_id).send_authorisation(6_000).await;
    app.advance_clock(SEVEN_DAYS);

    run_due_jobs(&app.state).await.unwrap_err();

    assert_eq!(driver.get_balance_and_held().await, (10_000, 0));
}
