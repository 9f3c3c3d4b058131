use serde_json::json;
use sqlx::PgPool;
use trecho_server::domain::ledger::TransactionType;

use super::fixtures::{build_credit, build_pix_out, get_page, list_amounts, post_transaction};
use crate::support::app::TestApp;

#[sqlx::test]
async fn each_filter_lists_its_transactions_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    post_transaction(&app, &driver, build_pix_out("Ana", 3_000)).await;
    post_transaction(&app, &driver, build_credit(TransactionType::Cashback, 600)).await;

    assert_eq!(list_amounts(&driver, "filter=all").await, [600, 3_000, 10_000]);
    assert_eq!(list_amounts(&driver, "filter=in").await, [600, 10_000]);
    assert_eq!(list_amounts(&driver, "filter=out").await, [3_000]);
    assert_eq!(list_amounts(&driver, "filter=cashback").await, [600]);
}

#[sqlx::test]
async fn statement_omits_other_accounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_driver_with_balance(20_000).await;
    let driver = app.create_driver_with_balance(10_000).await;

    assert_eq!(list_amounts(&driver, "").await, [10_000]);
}

#[sqlx::test]
async fn next_page_is_unaffected_by_a_new_transaction(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for amount_cents in 1..=32 {
        app.credit_driver(&driver, amount_cents).await;
    }
    let cursor = get_page(&driver, "").await.next_cursor.unwrap();

    app.credit_driver(&driver, 33).await;

    assert_eq!(list_amounts(&driver, &format!("cursor={cursor}")).await, [2, 1]);
}

#[sqlx::test]
async fn period_covers_whole_brasilia_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    for (instant, amount_cents) in [
        ("2027-01-08T23:59:59-03:00", 1),
        ("2027-01-09T00:00:00-03:00", 2),
        ("2027-01-10T23:59:59-03:00", 3),
        ("2027-01-11T00:00:00-03:00", 4),
    ] {
        app.set_clock(instant);
        app.credit_driver(&driver, amount_cents).await;
    }

    assert_eq!(list_amounts(&driver, "startDate=2027-01-09&endDate=2027-01-10").await, [3, 2]);
}

#[sqlx::test]
async fn extreme_dates_are_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;

    assert_eq!(list_amounts(&driver, "startDate=-009999-01-01&endDate=9999-12-31").await, [10_000]);
}

#[sqlx::test]
async fn start_date_after_end_date_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = driver.get("/transactions?startDate=2027-01-08&endDate=2027-01-07").await;

    response.assert_problem(422, "validation_failed");
}

#[sqlx::test]
async fn closing_balances_include_transactions_that_the_filter_hides(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    app.set_clock("2027-01-08T23:59:59-03:00");
    post_transaction(&app, &driver, build_pix_out("Ana", 3_000)).await;
    app.set_clock("2027-01-09T00:00:00-03:00");
    app.credit_driver(&driver, 500).await;

    let page = driver.get("/transactions?filter=in").await.assert_success();

    let expected = json!([
        { "date": "2027-01-09", "closingBalanceCents": 7_500 },
        { "date": "2027-01-08", "closingBalanceCents": 7_000 },
    ]);
    assert_eq!(page["days"], expected);
}

#[sqlx::test]
async fn malformed_parameters_are_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    for query_string in ["cursor=abc", "filter=fuel", "startDate=2027-02-30"] {
        let response = driver.get(&format!("/transactions?{query_string}")).await;
        response.assert_problem(400, "malformed_request");
    }
}
