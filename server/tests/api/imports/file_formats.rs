use rust_xlsxwriter::Workbook;
use sqlx::PgPool;

use super::*;
use crate::support::app::TestApp;

/// Asserts that `file` gives the same two stations as the clean file.
async fn assert_equals_clean_file(pool: PgPool, file: Vec<u8>) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let preview = preview_stations(&analyst, file, json!({})).await;

    let expected = preview_stations(&analyst, build_csv(&[SERRA_AZUL, BURITI]), json!({})).await;
    assert_eq!(preview["counts"], expected["counts"], "{preview}");
    assert_eq!(preview["rows"][0]["values"], expected["rows"][0]["values"]);
    assert_eq!(preview["rows"][1]["values"], expected["rows"][1]["values"]);
}

async fn upload_for_preview(pool: PgPool, file: impl Into<Vec<u8>>) -> ApiResponse {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;
    upload_file(&analyst, "stations/preview", file, json!({})).await
}

/// Returns a workbook with a cover sheet, then the stations from cell B3, in numeric cells.
fn build_workbook() -> Vec<u8> {
    let mut workbook = Workbook::new();
    let cover = workbook.add_worksheet().set_name("Leia-me").unwrap();
    cover.write_column(0, 0, ["Rede parceira", "Janeiro"]).unwrap();
    let sheet = workbook.add_worksheet().set_name("Postos").unwrap();
    for (row, line) in (2..).zip([HEADER, SERRA_AZUL, "", BURITI]) {
        for (column, cell) in (1..).zip(line.split(',')) {
            match cell.parse::<f64>() {
                // The result of a formula differs from the typed number in its last bit.
                Ok(number) => sheet.write(row, column, number.next_up()).unwrap(),
                Err(_) => sheet.write(row, column, cell).unwrap(),
            };
        }
    }
    workbook.save_to_buffer().unwrap()
}

#[sqlx::test]
async fn brazilian_excel_csv_reads_like_clean_file(pool: PgPool) {
    let text = "Relação de postos, janeiro;;;;;;;;;;\r\n\
        ;;;;;;;;;;\r\n\
        CNPJ;Razão Social;Rodovia;KM;Município;UF;Latitude;Longitude;Preço S10;Preço S500;Cashback\r\n\
        123456000149;Posto Serra Azul;BR-163;118;Rondonópolis;MT;-16,4673;-54,6372; R$ 6,19 ;6,05;0,1\r\n\
        ;;;;;;;;;;\r\n\
        11.222.333/0001-81;Posto São João do Buriti;;;Jataí;go;-17,88;-51,72;;;\r\n";

    assert_equals_clean_file(pool, encoding_rs::WINDOWS_1252.encode(text).0.into_owned()).await;
}

#[sqlx::test]
async fn utf8_byte_order_mark_is_ignored(pool: PgPool) {
    let file = format!("\u{feff}{}", build_csv(&[SERRA_AZUL, BURITI]));

    assert_equals_clean_file(pool, file.into_bytes()).await;
}

#[sqlx::test]
async fn workbook_reads_like_clean_file(pool: PgPool) {
    assert_equals_clean_file(pool, build_workbook()).await;
}

#[sqlx::test]
async fn sheet_option_selects_sheet(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let analyst = app.create_analyst().await;

    let preview =
        preview_stations(&analyst, build_workbook(), json!({ "sheetName": "Leia-me" })).await;

    assert_eq!(preview["mapping"]["sheetNames"], json!(["Leia-me", "Postos"]));
    assert_eq!(preview["mapping"]["columns"][0]["header"], "Rede parceira");
}

#[sqlx::test]
async fn truncated_workbook_is_refused(pool: PgPool) {
    let response = upload_for_preview(pool, &build_workbook()[..1000]).await;

    response.assert_problem(422, "unsupported_file_format");
}

#[sqlx::test]
async fn image_is_refused(pool: PgPool) {
    let response = upload_for_preview(pool, crate::support::accounts::build_png(8, 8)).await;

    response.assert_problem(422, "unsupported_file_format");
}

#[sqlx::test]
async fn empty_file_is_refused(pool: PgPool) {
    upload_for_preview(pool, "").await.assert_problem(422, "no_data_rows");
}

#[sqlx::test]
async fn file_of_100_001_rows_is_refused(pool: PgPool) {
    let file = format!("{HEADER}\n{}", "1\n".repeat(100_001));

    upload_for_preview(pool, file).await.assert_problem(422, "too_many_rows");
}
