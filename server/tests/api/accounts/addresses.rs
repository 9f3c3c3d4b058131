use std::process::Output;

use serde_json::json;
use sqlx::PgPool;
use tempfile::NamedTempFile;

use crate::support::app::TestApp;
use crate::support::process::build_command;

const TABLE: &str = "first_cep,last_cep,city,district,street
01000-000,05999-999,São Paulo,,
01310-100,,São Paulo,Bela Vista,Avenida Paulista
";

async fn import_postal_codes(app: &TestApp, table: impl AsRef<[u8]>) -> Output {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, table).unwrap();
    build_command(app, "import-postal-codes").arg(file.path()).output().await.unwrap()
}

#[sqlx::test]
async fn cep_fills_uf_without_table(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let suggestion = app.client.get("/addresses/78.700-000").await.assert_success();

    assert_eq!(
        suggestion,
        json!({ "cep": "78700000", "uf": "MT", "city": null, "district": null, "street": null })
    );
}

#[sqlx::test]
async fn refuses_incomplete_cep(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.get("/addresses/78700").await.assert_field_errors(&["cep"]);
}

#[sqlx::test]
async fn narrowest_row_fills_address(pool: PgPool) {
    let app = TestApp::new(pool).await;

    import_postal_codes(&app, TABLE).await;

    assert_eq!(app.client.get("/addresses/01310100").await.body["street"], "Avenida Paulista");
    assert_eq!(app.client.get("/addresses/05999999").await.body["city"], "São Paulo");
}

#[sqlx::test]
async fn import_replaces_previous_table(pool: PgPool) {
    let app = TestApp::new(pool).await;
    import_postal_codes(&app, TABLE).await;

    import_postal_codes(&app, "cep,city\n78700000,Rondonópolis\n").await;

    assert!(app.client.get("/addresses/01310100").await.assert_success()["city"].is_null());
}

#[sqlx::test]
async fn invalid_row_is_named_and_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    import_postal_codes(&app, TABLE).await;

    let output = import_postal_codes(&app, "cep,city\n78700000,Rondonópolis\n787,Cuiabá\n").await;

    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: row 3: invalid value \"787\": CEP is not 8 digits\n"
    );
    assert_eq!(app.client.get("/addresses/01310100").await.body["city"], "São Paulo");
}
