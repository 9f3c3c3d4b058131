mod atms;
mod file_formats;
mod preview;
mod stations;

use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use trecho_server::domain::formats::cnpj::Cnpj;
use trecho_server::domain::imports::plan::ImportCounts;
use trecho_server::schemas::imports::{ImportProgress, ImportStatus};

use crate::support::client::{ApiClient, ApiResponse};

const HEADER: &str = "cnpj,nome,rodovia,km,cidade,uf,lat,lng,s10,s500,cashback";
const SERRA_AZUL: &str =
    "00123456000149,Posto Serra Azul,BR-163,118,Rondonópolis,MT,-16.4673,-54.6372,6.19,6.05,10";
const BURITI: &str = "11222333000181,Posto São João do Buriti,,,Jataí,GO,-17.88,-51.72,,,";

fn build_csv(rows: &[&str]) -> String {
    format!("{HEADER}\n{}\n", rows.join("\n"))
}

/// Returns a file of `row_count` stations with different CNPJs.
fn generate_csv(row_count: usize) -> String {
    let rows = (1..=row_count).map(|number| {
        let mut candidates = (0..100).map(|digits| format!("{number:08}0001{digits:02}"));
        let cnpj = candidates.find(|cnpj| Cnpj::parse(cnpj).is_ok()).unwrap();
        format!("{cnpj},Posto {number},,,Sorriso,MT,-12.54,-55.72,6.19,6.05,5\n")
    });
    format!("{HEADER}\n{}", rows.collect::<String>())
}

async fn upload_file(
    staff: &ApiClient,
    route: &str,
    file: impl Into<Vec<u8>>,
    options: Value,
) -> ApiResponse {
    let form = Form::new()
        .text("options", options.to_string())
        .part("file", Part::bytes(file.into()).file_name("rede.csv"));
    staff.post_form(&format!("/staff/imports/{route}"), form).await
}

async fn preview_stations(staff: &ApiClient, file: impl Into<Vec<u8>>, options: Value) -> Value {
    upload_file(staff, "stations/preview", file, options).await.assert_success()
}

/// Asserts that the import completes, and returns its counts.
async fn import_file(staff: &ApiClient, kind: &str, file: impl Into<Vec<u8>>) -> ImportCounts {
    let progress = parse_last_event(&upload_file(staff, kind, file, json!({})).await);
    assert_eq!(progress.status, ImportStatus::Completed);
    progress.counts
}

fn parse_last_event(response: &ApiResponse) -> ImportProgress {
    let data = response.text.lines().rev().find_map(|line| line.strip_prefix("data: "));
    serde_json::from_str(data.expect(&response.text)).unwrap()
}

async fn list_items(client: &ApiClient, path: &str) -> Vec<Value> {
    client.get(path).await.assert_success()["items"].as_array().unwrap().clone()
}
