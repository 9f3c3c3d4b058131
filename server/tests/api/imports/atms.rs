use sqlx::PgPool;

use super::*;
use crate::support::app::TestApp;

const FILE: &str = "Local;Endereço;Cidade;Estado;Latitude;Longitude\n\
                    Rodoviária;Av. Brasil, 10;Sorriso;Mato Grosso;-12,54251234;-55,7211\n\
                    Rodoviária;;Jataí;GO;-17,88;-51,72\n";

#[sqlx::test]
async fn driver_finds_imported_atm(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (analyst, driver) = (app.create_analyst().await, app.create_driver().await);

    import_file(&analyst, "atms", FILE).await;

    assert_eq!(list_items(&driver, "/atms?query=sorriso").await[0]["address"], "Av. Brasil, 10");
}

#[sqlx::test]
async fn second_import_updates_atm_with_same_name_and_position(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    import_file(&analyst, "atms", FILE).await;

    import_file(&analyst, "atms", FILE.replace("Brasil, 10", "Brasil, 12")).await;

    let atms = list_items(&analyst, "/staff/atms").await;
    let addresses: Vec<_> = atms.iter().map(|atm| atm["address"].as_str()).collect();
    assert_eq!(addresses, [None, Some("Av. Brasil, 12")]);
}

#[sqlx::test]
async fn terminals_with_same_name_and_position_are_one_atm(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    let file = format!("{FILE}Rodoviária;Piso 2;Jataí;GO;-17,88;-51,72");

    let counts = import_file(&analyst, "atms", file).await;

    assert_eq!((counts.created_count, counts.duplicate_count), (2, 1));
}
