use sqlx::PgPool;
use url::form_urlencoded::byte_serialize;

use super::fixtures::{build_pix_out, get_page, post_transaction};
use crate::support::app::TestApp;
use crate::support::driver::TestDriver;

async fn create_driver_with_payments(app: &TestApp, payments: &[(&str, i64)]) -> TestDriver {
    let driver = app.create_driver_with_balance(9_000_000).await;
    for &(payee_name, amount_cents) in payments {
        post_transaction(app, &driver, build_pix_out(payee_name, amount_cents)).await;
    }
    driver
}

async fn search_names(driver: &TestDriver, query: &str) -> Vec<String> {
    let encoded_query: String = byte_serialize(query.as_bytes()).collect();
    let page = get_page(driver, &format!("query={encoded_query}")).await;
    page.items.into_iter().map(|item| item.counterparty.name).collect()
}

#[sqlx::test]
async fn name_search_ignores_case_accents_and_word_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let payments = [("Posto Três Pontes", 100), ("Posto Tuiuiú", 100)];
    let driver = create_driver_with_payments(&app, &payments).await;

    for query in ["tres", " TRÊS  pon", "pontes posto", "trespontes"] {
        assert_eq!(search_names(&driver, query).await, ["Posto Três Pontes"], "{query}");
    }
}

#[sqlx::test]
async fn amount_search_accepts_typed_and_pasted_forms(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_payments(&app, &[("Ana", 255_263), ("Bia", 255_300)]).await;

    for query in ["2552,63", "− R$ 2.552,63", "2552.63", "2552", "2.552 reais"] {
        assert_eq!(search_names(&driver, query).await, ["Ana"], "{query}");
    }
}

#[sqlx::test]
async fn number_matches_both_names_and_amounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let payments = [("Borracharia 163", 100), ("Ana", 16_350), ("Bia", 163)];
    let driver = create_driver_with_payments(&app, &payments).await;

    assert_eq!(search_names(&driver, "163").await, ["Ana", "Borracharia 163"]);
}

#[sqlx::test]
async fn type_label_is_searchable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_payments(&app, &[("Ana", 100)]).await;

    assert_eq!(search_names(&driver, "pix enviado").await, ["Ana"]);
}

#[sqlx::test]
async fn wildcards_and_control_characters_match_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = create_driver_with_payments(&app, &[("Ana", 100)]).await;

    for query in ["%", "_", "\\", "\0"] {
        assert!(search_names(&driver, query).await.is_empty(), "{query:?}");
    }
}

#[sqlx::test]
async fn query_above_200_characters_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = driver.get(&format!("/transactions?query={}", "a".repeat(201))).await;

    response.assert_problem(422, "validation_failed");
}
