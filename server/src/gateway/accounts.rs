use utoipa::OpenApi;

#[derive(OpenApi)]
pub(super) struct Document;
