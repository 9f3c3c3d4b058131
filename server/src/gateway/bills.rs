use utoipa::OpenApi;

#[derive(OpenApi)]
pub(super) struct Document;

#[derive(serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillInstruction {
    pub barcode: String,
}
