use utoipa::OpenApi;

#[derive(OpenApi)]
pub(super) struct Document;

#[derive(serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixInstruction {
    pub end_to_end_id: String,
}

#[derive(serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PixRefundInstruction {
    pub original_end_to_end_id: String,
}
