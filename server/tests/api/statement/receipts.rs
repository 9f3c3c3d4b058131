use sqlx::PgPool;

use super::fixtures::{
    build_pix_out, get_receipt, post_pending_pix, post_transaction, reject_payment,
};
use crate::support::app::TestApp;

#[sqlx::test]
async fn driver_is_the_payer_of_a_debit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let debit = post_transaction(&app, &driver, build_pix_out("Ana Souza", 3_000)).await;

    let receipt = get_receipt(&driver, &debit).await;

    assert_eq!(receipt["payer"]["name"], "Marta Oliveira Prado");
    assert_eq!(receipt["payee"]["name"], "Ana Souza");
}

#[sqlx::test]
async fn payee_of_a_credit_has_the_masked_cpf_of_the_driver(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let credit = app.credit_driver(&driver, 10_000).await;

    let receipt = get_receipt(&driver, &credit).await;

    let expected = format!("***.{}.{}-**", &driver.cpf[3..6], &driver.cpf[6..9]);
    assert_eq!(receipt["payee"]["docMasked"], expected);
}

#[sqlx::test]
async fn failed_payment_states_its_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver_with_balance(10_000).await;
    let debit = post_pending_pix(&app, &driver, 3_000).await;

    reject_payment(&app, &debit, "A conta de destino foi encerrada.").await;

    let receipt = get_receipt(&driver, &debit).await;
    assert_eq!(receipt["failureReason"], "A conta de destino foi encerrada.");
}

#[sqlx::test]
async fn receipt_of_another_account_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (owner, other_driver) = (app.create_driver().await, app.create_driver().await);
    let credit = app.credit_driver(&owner, 10_000).await;

    let response = other_driver.get(&format!("/transactions/{}", credit.id)).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn recent_receipts_equal_the_single_receipts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let credit = app.credit_driver(&driver, 10_000).await;
    let debit = post_pending_pix(&app, &driver, 3_000).await;
    reject_payment(&app, &debit, "Recusado.").await;

    let recent = driver.get("/receipts/recent").await.assert_success();

    let expected = [get_receipt(&driver, &debit).await, get_receipt(&driver, &credit).await];
    assert_eq!(recent["items"].as_array().unwrap(), &expected);
}
