use sqlx::PgPool;

use super::*;
use crate::support::app::TestApp;

const FILE_WITHOUT_CITY: &str = "cnpj;nome;lat;lng\n11222333000181;Posto Buriti;-17,88;-51,72";

async fn preview_file(pool: PgPool, file: impl Into<Vec<u8>>, options: Value) -> Value {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    preview_stations(&analyst, file, options).await
}

#[sqlx::test]
async fn preview_saves_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let preview = preview_stations(&analyst, build_csv(&[SERRA_AZUL]), json!({})).await;

    assert_eq!(preview["counts"]["createdCount"], 1);
    assert_eq!(list_items(&analyst, "/staff/stations").await.len(), 0);
}

#[sqlx::test]
async fn error_names_row_field_value_and_cause(pool: PgPool) {
    let file = build_csv(&[SERRA_AZUL, "", &BURITI.replace("-17.88", "17.88")]);

    let preview = preview_file(pool, file, json!({})).await;

    let expected = json!([{
        "rowNumber": 4, "field": "lat", "value": "17.88",
        "message": "Latitude fora do Brasil. Ela vai de -34 a 6.",
    }]);
    assert_eq!(preview["errors"], expected);
}

#[sqlx::test]
async fn preview_lists_first_200_errors(pool: PgPool) {
    let preview = preview_file(pool, generate_csv(201).replace("Sorriso", ""), json!({})).await;

    assert_eq!(preview["errorCount"], 201);
    assert_eq!(preview["errors"].as_array().unwrap().len(), 200);
}

#[sqlx::test]
async fn missing_columns_are_reported_once(pool: PgPool) {
    let preview = preview_file(pool, FILE_WITHOUT_CITY, json!({})).await;

    assert_eq!(preview["isValid"], false);
    assert_eq!(preview["missingFields"], json!(["city", "uf"]));
    assert_eq!(preview["errorCount"], 0);
}

#[sqlx::test]
async fn defaults_fill_missing_columns(pool: PgPool) {
    let options = json!({ "defaults": { "city": "Jataí", "uf": "go", "cashback": "R$ 0,06" } });

    let values = &preview_file(pool, FILE_WITHOUT_CITY, options).await["rows"][0]["values"];

    assert_eq!(values["uf"], "GO");
    assert_eq!(values["cashbackCentsPerLitre"], 6);
}

#[sqlx::test]
async fn invalid_default_is_error_without_row(pool: PgPool) {
    let options = json!({ "defaults": { "cashback": "15" } });

    let error = &preview_file(pool, build_csv(&[BURITI]), options).await["errors"][0];

    assert_eq!((&error["rowNumber"], &error["field"]), (&json!(null), &json!("cashback")));
}

#[sqlx::test]
async fn column_options_override_matches_by_name(pool: PgPool) {
    let options = json!({ "columns": { "dieselS10": 9, "dieselS500": null } });

    let values = &preview_file(pool, build_csv(&[SERRA_AZUL]), options).await["rows"][0]["values"];

    assert_eq!(values["dieselS10Cents"], 605);
    assert_eq!(values["dieselS500Cents"], json!(null));
}

#[sqlx::test]
async fn file_without_header_is_read_from_first_row(pool: PgPool) {
    let columns = json!({ "cnpj": 0, "name": 1, "city": 4, "uf": 5, "lat": 6, "lng": 7 });

    let preview =
        preview_file(pool, BURITI, json!({ "headerRowNumber": 0, "columns": columns })).await;

    assert_eq!(preview["rows"][0]["values"]["city"], "Jataí");
}

#[sqlx::test]
async fn totals_row_can_be_excluded(pool: PgPool) {
    let file = build_csv(&[SERRA_AZUL, "Total,1"]);

    let preview = preview_file(pool, file, json!({ "excludedRowNumbers": [3] })).await;

    assert_eq!(preview["isValid"], true);
}

#[sqlx::test]
async fn identical_rows_create_one_station(pool: PgPool) {
    let counts =
        &preview_file(pool, build_csv(&[BURITI, HEADER, BURITI]), json!({})).await["counts"];

    assert_eq!(
        [&counts["rowCount"], &counts["createdCount"], &counts["duplicateCount"]],
        [2, 1, 1]
    );
}

#[sqlx::test]
async fn repeated_cnpj_with_other_values_names_first_row(pool: PgPool) {
    let file = build_csv(&[SERRA_AZUL, &SERRA_AZUL.replace("6.19", "6.29")]);

    let preview = preview_file(pool, file, json!({})).await;

    assert_eq!(preview["errors"][0]["message"], "Este CNPJ já está na linha 2, com outros dados.");
}

#[sqlx::test]
async fn unquoted_delimiter_is_row_error(pool: PgPool) {
    let preview = preview_file(pool, build_csv(&[&format!("{BURITI}0,10")]), json!({})).await;

    assert!(preview["errors"][0]["message"].as_str().unwrap().contains("mais colunas"));
}

#[sqlx::test]
async fn unclosed_quote_is_row_error(pool: PgPool) {
    let file = format!("{HEADER},obs\n{SERRA_AZUL},\"24 horas\n{BURITI},\n");

    let preview = preview_file(pool, file, json!({})).await;

    assert_eq!(preview["errors"][0]["message"], "A linha abre aspas (\") e não as fecha.");
}
