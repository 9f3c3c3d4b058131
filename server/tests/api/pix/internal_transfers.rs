use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

async fn create_driver_with_key(app: &TestApp) -> TestDriver {
    let driver = app.create_driver_with_balance(10_000).await;
    driver.register_pix_key("email").await.assert_success();
    driver
}

#[sqlx::test]
async fn transfer_settles_without_the_gateway(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, payee) = (create_driver_with_key(&app).await, create_driver_with_key(&app).await);

    let debit = payer.send_pix(&payee.email, 3_000).await.assert_success();

    let payee_account = payee.get_account().await;
    assert_eq!(payer.get_account().await.balance_cents.0, 7_000);
    assert_eq!(payee_account.balance_cents.0, 13_000);
    assert_eq!(json!(payee_account.recent_transactions[0].end_to_end_id), debit["endToEndId"]);
    assert!(app.list_gateway_requests("/payments").await.is_empty());
}

#[sqlx::test]
async fn own_key_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = create_driver_with_key(&app).await;

    driver.look_up_pix_key(&driver.email).await.assert_problem(422, "own_account");
}

#[sqlx::test]
async fn blocked_recipient_refuses_transfer(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, payee) = (create_driver_with_key(&app).await, create_driver_with_key(&app).await);
    app.set_account_status(&payee, "blocked").await;

    payer.send_pix(&payee.email, 3_000).await.assert_problem(422, "recipient_unavailable");

    assert_eq!(payer.get_account().await.balance_cents.0, 10_000);
}

#[sqlx::test]
async fn opposite_transfers_never_deadlock(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (first, second) = (create_driver_with_key(&app).await, create_driver_with_key(&app).await);

    let transfers = (0..10)
        .flat_map(|_| [first.send_pix(&second.email, 300), second.send_pix(&first.email, 100)]);
    let responses = join_all(transfers).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(first.get_account().await.balance_cents.0, 8_000);
    assert_eq!(second.get_account().await.balance_cents.0, 12_000);
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn refund_settles_without_the_gateway(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let (payer, payee) = (create_driver_with_key(&app).await, create_driver_with_key(&app).await);
    payer.send_pix(&payee.email, 3_000).await.assert_success();
    let credit_id = json!(payee.get_account().await.recent_transactions[0].id);

    payee.refund_pix(&credit_id, 1_000).await.assert_success();

    assert_eq!(payer.get_account().await.balance_cents.0, 8_000);
    assert_eq!(payee.get_account().await.balance_cents.0, 12_000);
    assert!(app.list_gateway_requests("/payments").await.is_empty());
}
