use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;
use trecho_server::schemas::home::Account;

use super::pin_recovery::request_recovery;
use crate::support::app::TestApp;
use crate::support::driver::PIN;

#[sqlx::test]
async fn queue_lists_applications_and_recoveries_oldest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    request_recovery(&app.create_driver().await.client).await;
    app.advance_clock(SignedDuration::from_mins(1));
    app.create_pending_applicant().await;

    let reviews = app.create_analyst().await.list_pending_reviews().await;

    assert_eq!([&reviews[0]["kind"], &reviews[1]["kind"]], ["pin_recovery", "application"]);
}

#[sqlx::test]
async fn review_shows_flags_and_masked_cpf(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    app.create_pending_applicant().await;
    app.send_identity_result("flagged", &["blurry_selfie", "unknown_flag"]).await.assert_success();

    let review = analyst.get(&analyst.get_oldest_review_path().await).await.assert_success();

    assert_eq!(review["flags"], json!(["blurry_selfie", "other"]));
    assert_eq!(review["driver"]["cpfMasked"], "***.596.505-**");
}

#[sqlx::test]
async fn approval_activates_account_and_is_audited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;

    app.create_analyst().await.approve_oldest_review().await;

    let account: Account = applicant.get("/account").await.parse_body();
    assert_eq!(json!(account.kyc_status), "approved");
    assert_eq!(app.list_audit_actions(account.id).await, ["identity_approved"]);
}

#[sqlx::test]
async fn two_analysts_cannot_both_decide(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_pending_applicant().await;
    let (first_analyst, second_analyst) = (app.create_analyst().await, app.create_analyst().await);
    let path = first_analyst.get_oldest_review_path().await;
    let (approve_path, reject_path) = (format!("{path}/approve"), format!("{path}/reject"));

    let (approval, rejection) = tokio::join!(
        first_analyst.post(&approve_path, json!({})),
        second_analyst.post(&reject_path, json!({ "reason": "Documento ilegível." })),
    );

    assert!(matches!((approval.status, rejection.status), (204, 409) | (409, 204)));
}

#[sqlx::test]
async fn late_gateway_approval_does_not_override_rejection(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;
    app.create_analyst().await.reject_oldest_review("Documento ilegível.").await;

    app.send_identity_result("approved", &[]).await.assert_success();

    assert_eq!(applicant.get("/account").await.body["kycStatus"], "rejected");
}

#[sqlx::test]
async fn closure_removes_application_from_queue(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;

    applicant.post("/account/closure", json!({ "pin": PIN })).await.assert_success();

    assert!(app.create_analyst().await.list_pending_reviews().await.is_empty());
}

#[sqlx::test]
async fn photo_view_is_audited_and_not_cached(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let account: Account = app.create_pending_applicant().await.get("/account").await.parse_body();

    let response =
        analyst.get(&format!("{}/photos/selfie", analyst.get_oldest_review_path().await)).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "no-store");
    assert_eq!(app.list_audit_actions(account.id).await, ["photo_viewed"]);
}

#[sqlx::test]
async fn photo_is_served_only_to_staff(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_pending_applicant().await;
    let path =
        format!("{}/photos/selfie", app.create_analyst().await.get_oldest_review_path().await);

    app.client.get(&path).await.assert_problem(401, "invalid_token");
    applicant.get(&path).await.assert_problem(401, "invalid_token");
}

#[sqlx::test]
async fn recovery_review_includes_application_photos(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let applicant = app.create_pending_applicant().await;
    analyst.approve_oldest_review().await;
    request_recovery(&applicant).await;

    let review = analyst.get(&analyst.get_oldest_review_path().await).await.assert_success();

    assert_eq!(review["photos"], json!(["selfie", "application_selfie", "document"]));
}
