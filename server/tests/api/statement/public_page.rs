use data_encoding::BASE64URL_NOPAD;
use sqlx::PgPool;
use trecho_server::schemas::transaction::Transaction;

use super::fixtures::{
    build_pix_out, get_receipt, post_pending_pix, post_transaction, reject_payment,
};
use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

async fn get_page_path(driver: &TestDriver, transaction: &Transaction) -> String {
    let receipt = get_receipt(driver, transaction).await;
    let url = receipt["verificationUrl"].as_str().unwrap();
    url.strip_prefix("https://trecho.example").unwrap().to_owned()
}

async fn get_page_of_payment(pool: PgPool, payee_name: &str, amount_cents: i64) -> String {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(amount_cents).await;
    let debit = post_transaction(&app, &driver, build_pix_out(payee_name, amount_cents)).await;
    app.client.get(&get_page_path(&driver, &debit).await).await.text
}

#[sqlx::test]
async fn page_confirms_a_payment_without_a_session(pool: PgPool) {
    let html = get_page_of_payment(pool, "Ana Souza", 123_456).await;

    assert!(html.contains("Pagamento concluído"));
    assert!(html.contains("R$ 1.234,56"));
}

#[sqlx::test]
async fn page_masks_both_names(pool: PgPool) {
    let html = get_page_of_payment(pool, "Ana Beatriz Souza", 100).await;

    assert!(html.contains("Marta O. P.") && !html.contains("Oliveira"));
    assert!(html.contains("Ana B. S.") && !html.contains("Beatriz"));
}

#[sqlx::test]
async fn markup_in_a_name_stays_text(pool: PgPool) {
    let html = get_page_of_payment(pool, "<b>", 100).await;

    assert!(html.contains("&#60;b&#62;") && !html.contains("<b>"));
}

#[sqlx::test]
async fn page_follows_the_current_status(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let debit = post_pending_pix(&app, &driver, 3_000).await;
    let path = get_page_path(&driver, &debit).await;
    assert!(app.client.get(&path).await.text.contains("Ainda processando"));

    reject_payment(&app, &debit, "Recusado.").await;

    assert!(app.client.get(&path).await.text.contains("Pagamento não realizado"));
}

#[sqlx::test]
async fn transaction_id_without_its_signature_opens_no_page(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let credit = app.credit_driver(&app.create_driver().await, 10_000).await;

    for signature in [[].as_slice(), &[0; 10]] {
        let token = BASE64URL_NOPAD.encode(&[credit.id.as_bytes(), signature].concat());
        assert_eq!(app.client.get(&format!("/r/{token}")).await.status, 404);
    }
}
