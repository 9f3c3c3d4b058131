use serde_json::{Value, json};
use trecho_server::routes::openapi::build_openapi;

#[test]
fn import_stream_is_documented_as_events_with_json_data() {
    let document = json!(build_openapi());

    let response = &document["paths"]["/staff/imports/{kind}"]["post"]["responses"]["200"];
    let reference = response["content"]["text/event-stream"]["schema"]["$ref"].as_str().unwrap();
    let event = document.pointer(reference.trim_start_matches('#')).unwrap();

    assert_eq!(event["properties"]["data"]["contentMediaType"], "application/json");
}

#[test]
fn excluded_row_numbers_may_repeat() {
    let document = json!(build_openapi());

    let field =
        &document["components"]["schemas"]["ImportOptions"]["properties"]["excludedRowNumbers"];

    assert_eq!((&field["type"], &field["uniqueItems"]), (&json!("array"), &Value::Null));
}
