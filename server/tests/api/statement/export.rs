use regex::Regex;
use sqlx::PgPool;

use super::fixtures::{build_pix_out, post_pending_pix, post_transaction, reject_payment};
use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

const LABEL_COLUMN: usize = 1;
const NAME_COLUMN: usize = 2;
const AMOUNT_COLUMN: usize = 4;
const BALANCE_COLUMN: usize = 5;

async fn export_text(driver: &TestDriver, query_string: &str) -> String {
    let response = driver.get(&format!("/statement/export?{query_string}")).await;
    assert_eq!(response.status, 200, "{}", response.text);
    response.text
}

async fn export_csv(driver: &TestDriver, period: &str) -> Vec<csv::StringRecord> {
    let text = export_text(driver, &format!("format=csv&{period}")).await;
    let reader = csv::ReaderBuilder::new().delimiter(b';').from_reader(text.as_bytes());
    reader.into_records().map(Result::unwrap).collect()
}

/// Returns the label, amount and balance of each row.
pub async fn export_csv_figures(driver: &TestDriver, period: &str) -> Vec<[String; 3]> {
    let columns = [LABEL_COLUMN, AMOUNT_COLUMN, BALANCE_COLUMN];
    let rows = export_csv(driver, period).await;
    rows.iter().map(|row| columns.map(|index| row[index].to_owned())).collect()
}

/// R$ 100 arrives and a PIX of R$ 30 leaves on 8 January. The PIX fails on the 9th.
async fn create_driver_with_failed_pix(app: &TestApp) -> TestDriver {
    let driver = app.create_driver_with_balance(10_000).await;
    let debit = post_pending_pix(app, &driver, 3_000).await;
    app.set_clock("2027-01-09T00:00:00-03:00");
    reject_payment(app, &debit, "Recusado.").await;
    driver
}

#[sqlx::test]
async fn failed_payment_has_a_debit_and_a_return(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_failed_pix(&app).await;

    let expected = [
        ["Saldo inicial", "", "0,00"],
        ["Pix recebido", "100,00", "100,00"],
        ["Pix enviado (não realizado)", "-30,00", "70,00"],
        ["Devolução de pagamento não realizado", "30,00", "100,00"],
        ["Saldo final", "", "100,00"],
    ];
    assert_eq!(export_csv_figures(&driver, "").await, expected);
}

#[sqlx::test]
async fn period_that_splits_a_failed_payment_still_adds_up(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_failed_pix(&app).await;

    let expected = [
        ["Saldo inicial", "", "70,00"],
        ["Devolução de pagamento não realizado", "30,00", "100,00"],
        ["Saldo final", "", "100,00"],
    ];
    assert_eq!(export_csv_figures(&driver, "startDate=2027-01-09").await, expected);
}

#[sqlx::test]
async fn period_without_entries_keeps_the_balance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    app.set_clock("2027-01-10T10:00:00-03:00");
    app.credit_driver(&driver, 500).await;

    let figures = export_csv_figures(&driver, "startDate=2027-01-09&endDate=2027-01-09").await;

    assert_eq!(figures, [["Saldo inicial", "", "100,00"], ["Saldo final", "", "100,00"]]);
}

#[sqlx::test]
async fn printed_totals_add_up(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_failed_pix(&app).await;
    post_transaction(&app, &driver, build_pix_out("Ana", 1_250)).await;

    let html = export_text(&driver, "format=html&startDate=2027-01-09").await;

    let total_pattern = Regex::new(r#"<dd class="figure[^>]*>([^<]+)"#).unwrap();
    let totals: Vec<_> =
        total_pattern.captures_iter(&html).map(|captures| captures[1].to_owned()).collect();
    assert_eq!(totals, ["R$ 70,00", "+R$ 30,00", "-R$ 12,50", "R$ 87,50"]);
}

#[sqlx::test]
async fn formula_in_a_name_stays_text_in_the_csv(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    post_transaction(&app, &driver, build_pix_out("=1+1", 100)).await;

    assert_eq!(&export_csv(&driver, "").await[2][NAME_COLUMN], "'=1+1");
}

#[sqlx::test]
async fn markup_in_a_name_stays_text_in_html_and_ofx(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    post_transaction(&app, &driver, build_pix_out("<b>", 100)).await;

    for (format, expected) in [("html", "&#60;b&#62;"), ("ofx", "<NAME>&lt;b&gt;</NAME>")] {
        let text = export_text(&driver, &format!("format={format}")).await;
        assert!(text.contains(expected) && !text.contains("<b>"), "{format}");
    }
}

#[sqlx::test]
async fn period_that_starts_after_today_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = driver.get("/statement/export?format=csv&startDate=2027-01-09").await;

    response.assert_problem(422, "validation_failed");
}

#[sqlx::test]
async fn printing_more_than_5000_entries_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    sqlx::query(
        "WITH credits AS (
             INSERT INTO transactions (
                 id, account_id, transaction_type, direction, status, amount_cents,
                 counterparty_name, counterparty_institution, counterparty_doc_masked,
                 description, created_at)
             SELECT gen_random_uuid(), $1, 'pix_in', 'in', 'completed', 1, '', '', '', '',
                    '2027-01-08T12:00:00Z'
             FROM generate_series(1, 5001) RETURNING id, created_at
         )
         INSERT INTO postings (
             transaction_id, account_id, system_account, amount_cents, balance_after_cents,
             created_at)
         SELECT id, $1, 'pix', 1, row_number() OVER (), created_at FROM credits",
    )
    .bind(driver.account_id)
    .execute(&app.state.pool)
    .await
    .unwrap();

    driver.get("/statement/export?format=html").await.assert_problem(422, "export_too_large");
}
