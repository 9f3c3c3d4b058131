use jiff::SignedDuration;
use sqlx::PgPool;

use super::*;
use crate::support::app::TestApp;

async fn get_only_station(staff: &ApiClient) -> Value {
    let [station] = list_items(staff, "/staff/stations").await.try_into().unwrap();
    station
}

fn build_station_path(station: &Value, suffix: &str) -> String {
    format!("/staff/stations/{}/{suffix}", station["id"].as_str().unwrap())
}

#[sqlx::test]
async fn imported_station_has_values_of_its_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL, BURITI])).await;

    let stations = list_items(&analyst, "/staff/stations?query=rondonopolis").await;
    let expected = json!({
        "cnpj": "00123456000149", "name": "Posto Serra Azul", "highway": "BR-163",
        "highwayKm": 118, "uf": "MT", "lat": -16.4673, "lng": -54.6372, "dieselS10Cents": 619,
        "dieselS500Cents": 605, "cashbackCentsPerLitre": 10,
    });
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(&stations[0][field], value, "{field}");
    }
}

#[sqlx::test]
async fn priced_station_is_inactive_until_it_has_key(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (admin, driver) = (app.create_admin().await, app.create_driver().await);
    import_file(&admin, "stations", build_csv(&[SERRA_AZUL])).await;
    assert_eq!(list_items(&driver, "/stations").await.len(), 0);

    let path = build_station_path(&get_only_station(&admin).await, "api-key");
    admin.post(&path, json!({ "reason": "Integração" })).await.assert_success();

    assert_eq!(list_items(&driver, "/stations").await.len(), 1);
}

#[sqlx::test]
async fn second_import_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL, BURITI])).await;
    let stations = list_items(&analyst, "/staff/stations").await;
    app.advance_clock(SignedDuration::from_hours(1));

    let counts = import_file(&analyst, "stations", build_csv(&[SERRA_AZUL, BURITI])).await;

    assert_eq!(counts, ImportCounts { row_count: 2, unchanged_count: 2, ..Default::default() });
    assert_eq!(list_items(&analyst, "/staff/stations").await, stations);
}

#[sqlx::test]
async fn update_keeps_values_of_missing_columns_and_blank_cells(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL])).await;
    let mut expected = get_only_station(&analyst).await;
    let options = json!({ "defaults": { "cashback": "3", "highway": "BR-364" } });

    upload_file(&analyst, "stations", "cnpj;s10;s500\n123456000149;6,29;", options).await;

    expected["dieselS10Cents"] = json!(629);
    assert_eq!(get_only_station(&analyst).await, expected);
}

#[sqlx::test]
async fn rate_change_to_zero_is_in_price_history(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL])).await;

    import_file(&analyst, "stations", "cnpj;cashback\n123456000149;0").await;

    let path = build_station_path(&get_only_station(&analyst).await, "price-history");
    let history = list_items(&analyst, &path).await;
    let rates: Vec<_> = history.iter().map(|change| &change["cashbackCentsPerLitre"]).collect();
    assert_eq!(rates, [0, 10]);
}

#[sqlx::test]
async fn import_and_each_overwritten_station_are_audited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL])).await;

    import_file(&analyst, "stations", "cnpj;nome\n123456000149;Posto Novo").await;

    let entries = list_items(&analyst, "/staff/audit-entries").await;
    assert_eq!(entries[0]["action"], "stations_imported");
    assert_eq!(entries[1]["reason"], "Importação da planilha rede.csv");
    assert_eq!(entries[1]["subjectName"], "Posto Novo");
    assert_eq!(entries[1]["details"]["from"]["name"], "Posto Serra Azul");
}

#[sqlx::test]
async fn skip_option_leaves_stored_station_unchanged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "stations", build_csv(&[SERRA_AZUL])).await;
    let file = build_csv(&[&SERRA_AZUL.replace("6.19", "6.29"), BURITI]);

    let response =
        upload_file(&analyst, "stations", file, json!({ "shouldSkipExisting": true })).await;

    let counts = parse_last_event(&response).counts;
    assert_eq!((counts.created_count, counts.updated_count, counts.unchanged_count), (1, 0, 1));
}

#[sqlx::test]
async fn file_with_one_invalid_row_imports_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let file = build_csv(&[SERRA_AZUL, &BURITI.replace("GO", "XX")]);

    let response = upload_file(&analyst, "stations", file, json!({})).await;

    response.assert_problem(422, "invalid_import");
    assert_eq!(response.body["errors"][0]["rowNumber"], 3);
    assert_eq!(list_items(&analyst, "/staff/stations").await.len(), 0);
}

#[sqlx::test]
async fn progress_reaches_row_count_across_batches(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let response = upload_file(&analyst, "stations", generate_csv(1_001), json!({})).await;

    assert_eq!(parse_last_event(&response).written_count, 1_001);
    assert_eq!(analyst.get("/staff/stations").await.body["totalCount"], 1_001);
}

#[sqlx::test]
async fn database_failure_in_second_batch_rolls_back_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let constraint = sqlx::query("ALTER TABLE stations ADD CHECK (name <> 'Posto 1001')");
    constraint.execute(&app.state.pool).await.unwrap();

    let response = upload_file(&analyst, "stations", generate_csv(1_001), json!({})).await;

    let progress = parse_last_event(&response);
    assert_eq!((progress.status, progress.written_count), (ImportStatus::Failed, 1_000));
    assert_eq!(list_items(&analyst, "/staff/stations").await.len(), 0);
}

#[sqlx::test]
async fn concurrent_import_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let mut running_import = app.state.pool.begin().await.unwrap();
    trecho_server::db::imports::try_lock_imports(&mut running_import).await.unwrap();

    let response = upload_file(&analyst, "stations", build_csv(&[BURITI]), json!({})).await;

    response.assert_problem(409, "import_in_progress");
}
