use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::pix::PERSON_KEY;

#[sqlx::test]
async fn lookup_shows_name_institution_and_masked_document(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    let lookup = driver.look_up_pix_key(PERSON_KEY).await.assert_success();

    assert_eq!(
        json!([lookup["name"], lookup["institution"], lookup["docMasked"]]),
        json!(["João Batista Lima", "Banco Ipê", "***.596.505-**"])
    );
}

#[sqlx::test]
async fn lookup_hides_account_number_and_full_cpf(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    let response = driver.look_up_pix_key(PERSON_KEY).await;

    assert_eq!(response.status, 200);
    assert!(!response.text.contains("7654321") && !response.text.contains("02059650593"));
}

#[sqlx::test]
async fn pasted_key_reaches_gateway_normalised(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    let lookup = driver.look_up_pix_key("Pix: \u{202a}+55 65 99942‑5847\u{202c}\n").await.body;

    assert_eq!(json!([lookup["keyType"], lookup["key"]]), json!(["phone", "+5565999425847"]));
    assert_eq!(app.list_gateway_requests("/pix/key-lookups").await[0]["key"], "+5565999425847");
}

#[sqlx::test]
async fn ambiguous_digits_are_not_looked_up(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    driver.look_up_pix_key("62992112100").await.assert_problem(422, "ambiguous_cpf_or_phone");

    assert!(app.list_gateway_requests("/pix/key-lookups").await.is_empty());
}

#[sqlx::test]
async fn key_type_resolves_ambiguous_digits(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    let response = driver.get("/pix/keys/lookup?key=62992112100&keyType=phone").await;

    assert_eq!(response.assert_success()["displayKey"], "(62) 99211-2100");
}

#[sqlx::test]
async fn unknown_key_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mock_gateway("POST", "/pix/key-lookups", ResponseTemplate::new(404)).await;
    let driver = app.create_driver().await;

    driver.look_up_pix_key(PERSON_KEY).await.assert_problem(404, "pix_key_not_found");
}

#[sqlx::test]
async fn gateway_outage_refuses_lookup(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    driver.look_up_pix_key(PERSON_KEY).await.assert_problem(424, "gateway_unavailable");
}

#[sqlx::test]
async fn lookup_requires_a_session(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;

    let response = app.client.get("/pix/keys/lookup?key=02059650593").await;

    response.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn applicant_in_review_cannot_look_up_names(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let applicant = app.create_pending_applicant().await;

    let response = applicant.get("/pix/keys/lookup?key=joao@example.com").await;

    response.assert_problem(403, "account_not_active");
    assert!(app.list_gateway_requests("/pix/key-lookups").await.is_empty());
}
