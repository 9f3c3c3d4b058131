use jiff::SignedDuration;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::driver::TestDriver;
use crate::support::pix::{PERSON_CPF, PERSON_KEY};

async fn miss_lookups(app: &TestApp, driver: &TestDriver, miss_count: usize) {
    app.mock_gateway("POST", "/pix/key-lookups", ResponseTemplate::new(404)).await;
    for _ in 0..miss_count {
        driver.look_up_pix_key(PERSON_KEY).await.assert_problem(404, "pix_key_not_found");
    }
}

#[sqlx::test]
async fn bucket_covers_one_hundred_lookups(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver().await;

    for _ in 0..100 {
        driver.look_up_pix_key(PERSON_KEY).await.assert_success();
    }

    driver.look_up_pix_key(PERSON_KEY).await.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn five_misses_empty_the_bucket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    miss_lookups(&app, &driver, 5).await;

    let response = driver.look_up_pix_key(PERSON_KEY).await;

    response.assert_problem(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "30");
}

#[sqlx::test]
async fn miss_with_one_token_leaves_a_ten_minute_delay(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    miss_lookups(&app, &driver, 5).await;
    app.advance_clock(SignedDuration::from_secs(30));

    miss_lookups(&app, &driver, 1).await;

    assert_eq!(driver.look_up_pix_key(PERSON_KEY).await.headers["retry-after"], "600");
}

#[sqlx::test]
async fn document_keys_have_their_own_bucket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    miss_lookups(&app, &driver, 5).await;

    driver.look_up_pix_key(PERSON_CPF).await.assert_problem(404, "pix_key_not_found");
}

#[sqlx::test]
async fn payment_returns_the_token_of_its_lookup(pool: PgPool) {
    let app = TestApp::with_pix_gateway(pool).await;
    let driver = app.create_driver_with_balance(100).await;
    driver.send_pix(PERSON_KEY, 100).await.assert_success();

    miss_lookups(&app, &driver, 5).await;

    assert_eq!(driver.look_up_pix_key(PERSON_KEY).await.headers["retry-after"], "30");
}
