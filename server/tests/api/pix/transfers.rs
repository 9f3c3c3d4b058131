use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::driver::INCORRECT_PIN;
use crate::support::pix::{PERSON_KEY, build_bank_account, build_transfer};

#[sqlx::test]
async fn transfer_debits_its_amount_with_no_fee(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;

    let transfer = driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    assert_eq!(
        json!([transfer["type"], transfer["status"], transfer["feeCents"]]),
        json!(["pix_out", "completed", 0])
    );
    assert_eq!(driver.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn gateway_receives_the_recipient_and_id_of_the_lookup(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;

    driver.send_pix(PERSON_KEY, 3_000).await.assert_success();

    let origin = &app.list_gateway_requests("/pix/key-lookups").await[0]["origin"];
    let instruction = &app.list_gateway_requests("/payments").await[0]["instruction"];
    assert_eq!(instruction["recipient"], build_bank_account(PERSON_KEY));
    assert_eq!(instruction["endToEndId"], origin["endToEndId"]);
}

#[sqlx::test]
async fn insufficient_funds_create_no_transaction(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;

    driver.send_pix(PERSON_KEY, 2_000).await.assert_problem(422, "insufficient_funds");

    assert_eq!(driver.get_account().await.recent_transactions.len(), 1);
}

#[sqlx::test]
async fn amount_outside_the_valid_range_is_refused(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;

    for amount_cents in [0, -1, i64::MAX] {
        driver.send_pix(PERSON_KEY, amount_cents).await.assert_problem(422, "validation_failed");
    }
}

#[sqlx::test]
async fn incorrect_pin_moves_no_money(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    let mut transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 100);
    transfer["pin"] = json!(INCORRECT_PIN);

    driver.post("/pix/send", transfer).await.assert_problem(422, "incorrect_pin");

    assert_eq!(driver.get_account().await.balance_cents.0, 1_000);
}

#[sqlx::test]
async fn blocked_account_cannot_send(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    app.set_account_status(&driver, "blocked").await;

    driver.send_pix(PERSON_KEY, 100).await.assert_problem(403, "account_not_active");
}

#[sqlx::test]
async fn message_is_stored_as_one_line(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    let mut transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 100);
    transfer["message"] = json!(" Pneu\n<b>traseiro</b>\0");

    let response = driver.post("/pix/send", transfer).await;

    assert_eq!(response.assert_success()["description"], "Pneu <b>traseiro</b>");
}

#[sqlx::test]
async fn message_has_at_most_140_characters(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    let mut transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 100);

    for (character_count, expected_status) in [(140, 200), (141, 422)] {
        transfer["message"] = json!("ã".repeat(character_count));

        assert_eq!(driver.post("/pix/send", transfer.clone()).await.status, expected_status);
    }
}

#[sqlx::test]
async fn lookup_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(1_000).await;
    let transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 100);
    app.advance_clock(SignedDuration::from_mins(15));

    driver.post("/pix/send", transfer).await.assert_problem(404, "lookup_not_found");
}

#[sqlx::test]
async fn job_deletes_only_expired_lookups(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;
    driver.look_up_pix_key(PERSON_KEY).await;
    app.advance_clock(SignedDuration::from_mins(15));
    let lookup = driver.look_up_pix_key(PERSON_KEY).await.body;

    app.run_due_jobs().await;

    let query = sqlx::query_scalar::<_, String>("SELECT id::text FROM pix_lookups");
    assert_eq!(json!(query.fetch_all(&app.state.pool).await.unwrap()), json!([lookup["lookupId"]]));
}

#[sqlx::test]
async fn lookup_of_another_driver_is_not_found(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let lookup = app.create_driver().await.look_up_pix_key(PERSON_KEY).await.body;
    let driver = app.create_driver_with_balance(1_000).await;

    let response = driver.post("/pix/send", build_transfer(&lookup, 100)).await;

    response.assert_problem(404, "lookup_not_found");
}

#[sqlx::test]
async fn parallel_repeats_of_one_key_pay_once(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 3_000);
    let client = driver.with_idempotency_key("key-1");

    let responses = join_all((0..5).map(|_| client.post("/pix/send", transfer.clone()))).await;

    assert!(responses.iter().all(|response| response.body["id"] == responses[0].body["id"]));
    assert_eq!(driver.get_account().await.balance_cents.0, 7_000);
}

#[sqlx::test]
async fn parallel_transfers_never_overdraw(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let transfer = build_transfer(&driver.look_up_pix_key(PERSON_KEY).await.body, 3_000);

    let responses = join_all((0..8).map(|_| driver.post("/pix/send", transfer.clone()))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 422, 422, 422, 422, 422]);
    assert_eq!(driver.get_account().await.balance_cents.0, 1_000);
}
