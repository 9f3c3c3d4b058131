use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::client::{ApiClient, ApiResponse};

const AMOUNT_VECTORS: &str = include_str!("../../fixtures/vectors/amounts.json");

async fn parse_number(staff: &ApiClient, format: &str, text: &str) -> ApiResponse {
    staff.post("/staff/numbers/parse", json!({ "value": { "format": format, "text": text } })).await
}

#[sqlx::test]
async fn amounts_match_vectors(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let vectors: Value = serde_json::from_str(AMOUNT_VECTORS).unwrap();

    for case in vectors["cases"].as_array().unwrap() {
        let response = parse_number(&analyst, "amount", case["input"].as_str().unwrap()).await;
        match case["expected"].get("amount_cents") {
            Some(expected) => assert_eq!(&response.body["value"], expected, "{case}"),
            None => response.assert_field_errors(&["value"]),
        }
    }
}

#[sqlx::test]
async fn volume_is_parsed_to_millilitres(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    for (text, expected) in [
        ("412", 412_000),
        (" 412,38 L", 412_380),
        ("412.380", 412_380),
        ("1.200,5 litros", 1_200_500),
    ] {
        assert_eq!(parse_number(&analyst, "volume", text).await.body["value"], expected, "{text}");
    }
}

#[sqlx::test]
async fn ambiguous_or_malformed_volume_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    for text in ["1.200", "1.200.500", "412,3801", "-5", "", "99999999999999999999"] {
        parse_number(&analyst, "volume", text).await.assert_field_errors(&["value"]);
    }
}

#[sqlx::test]
async fn refusal_names_every_invalid_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fields = json!({
        "highwayKm": { "format": "highway_km", "text": "perto da ponte" },
        "lat": { "format": "coordinate", "text": "-16,4673" },
        "lng": { "format": "coordinate", "text": "-546372" },
    });

    let response = app.create_analyst().await.post("/staff/numbers/parse", fields).await;

    response.assert_field_errors(&["highwayKm", "lng"]);
}
