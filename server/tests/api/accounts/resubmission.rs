use reqwest::multipart::{Form, Part};
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{Applicant, build_png};
use crate::support::app::TestApp;
use crate::support::client::ApiResponse;

async fn create_rejected_applicant(app: &TestApp) -> Applicant {
    let applicant = app.create_pending_applicant().await;
    app.create_analyst().await.reject_oldest_review("A selfie está escura.").await;
    applicant
}

async fn resubmit_application(applicant: &Applicant) -> ApiResponse {
    applicant.post_form("/onboarding/resubmission", applicant.build_form()).await
}

#[sqlx::test]
async fn driver_reads_rejection_reason(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_rejected_applicant(&app).await;

    let status = applicant.get("/onboarding/status").await.assert_success();

    assert_eq!(
        [&status["kycStatus"], &status["rejectionReason"]],
        ["rejected", "A selfie está escura."]
    );
}

#[sqlx::test]
async fn repeated_resubmission_queues_corrected_data_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = create_rejected_applicant(&app).await;
    applicant.application["name"] = json!("Jonas Ferreira da Luz");

    for _ in 0..2 {
        assert_eq!(resubmit_application(&applicant).await.body["kycStatus"], "pending_review");
    }

    let analyst = app.create_analyst().await;
    let review = analyst.get(&analyst.get_oldest_review_path().await).await.assert_success();
    assert_eq!(analyst.list_pending_reviews().await.len(), 1);
    assert_eq!(review["driver"]["name"], "Jonas Ferreira da Luz");
    assert_eq!(review["attemptNumber"], 2);
}

#[sqlx::test]
async fn omitted_photo_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_rejected_applicant(&app).await;
    let form = Form::new()
        .text("application", applicant.application.to_string())
        .part("selfie", Part::bytes(build_png(30, 40)));

    applicant.post_form("/onboarding/resubmission", form).await.assert_success();

    let checks = app.list_gateway_requests("/identity-checks").await;
    assert_ne!(checks[0]["selfie"], checks[1]["selfie"]);
    assert_eq!(checks[0]["document"], checks[1]["document"]);
}

#[sqlx::test]
async fn approved_data_cannot_be_edited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_pending_applicant().await;
    app.send_identity_result("approved", &[]).await.assert_success();
    applicant.application["name"] = json!("Outra Pessoa");

    resubmit_application(&applicant).await.assert_success();

    assert_eq!(applicant.get("/profile").await.body["name"], "Jonas Ferreira Luz");
}

#[sqlx::test]
async fn rejection_frees_cpf_for_another_applicant(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let rejected_applicant = create_rejected_applicant(&app).await;
    let other_applicant =
        app.create_applicant_with_contacts("+5541988776655", "luz@example.com").await;

    other_applicant.submit_application().await.assert_success();

    resubmit_application(&rejected_applicant).await.assert_field_errors(&["cpf"]);
}
