use serde_json::json;
use sqlx::PgPool;

use super::adjustments::request_adjustment;
use super::driver_tickets::create_report;
use crate::support::app::TestApp;

#[sqlx::test]
async fn counts_cover_reviews_tickets_and_adjustments(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, driver) = (app.create_admin().await, app.create_driver().await);
    app.create_pending_applicant().await;
    create_report(&app, &driver).await;
    create_report(&app, &driver).await;
    for amount_cents in [100, 200, 300] {
        request_adjustment(&admin, &driver, "in", amount_cents).await;
    }

    let counts = admin.get("/staff/queue-counts").await.assert_success();

    assert_eq!(
        counts,
        json!({ "identityReviewCount": 1, "openTicketCount": 2, "pendingAdjustmentCount": 3 })
    );
}
