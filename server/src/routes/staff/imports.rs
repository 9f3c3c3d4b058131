use axum::extract::{DefaultBodyLimit, FromRequest, Request, State};
use axum::response::IntoResponse;
use axum::response::sse::{Event, Sse};
use futures_util::StreamExt;
use tokio_stream::wrappers::WatchStream;
use utoipa_axum::routes;

use crate::domain::formats::text::clean_single_line;
use crate::domain::imports::field::ImportKind;
use crate::domain::imports::mapping::ImportOptions;
use crate::error::{AppError, Problem, Result};
use crate::http::extract::{Json, Multipart, Path};
use crate::http::staff_auth::Staff;
use crate::routes::ApiRouter;
use crate::schemas::imports::{ImportEvent, ImportPreview, ImportUpload};
use crate::services::imports;
use crate::state::AppState;

const MAX_UPLOAD_BYTES: usize = 25 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH: usize = 200;

pub fn routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(preview_import))
        .routes(routes!(run_import))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
}

impl FromRequest<AppState> for ImportUpload {
    type Rejection = AppError;

    async fn from_request(request: Request, state: &AppState) -> Result<Self> {
        let Multipart(mut multipart) = Multipart::from_request(request, state).await?;
        let (mut named_file, mut options) = (None, ImportOptions::default());
        while let Some(part) = multipart.next_field().await? {
            match part.name() {
                Some("file") => {
                    let name = format!("{:.MAX_FILE_NAME_LENGTH$}", part.file_name().unwrap_or(""));
                    named_file = Some((clean_single_line(&name), part.bytes().await?));
                }
                Some("options") => options = axum::Json::from_bytes(&part.bytes().await?)?.0,
                _ => {}
            }
        }
        let (file_name, file) = named_file
            .ok_or_else(|| Problem::from_invalid_field("file", "Escolha uma planilha."))?;
        Ok(Self { file, file_name, options })
    }
}

/// Show what importing a spreadsheet would do, and change nothing
#[utoipa::path(post, path = "/staff/imports/{kind}/preview", tag = "staff",
    params(("kind" = inline(ImportKind), Path)),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportPreview)))]
async fn preview_import(
    State(state): State<AppState>,
    _staff: Staff,
    Path(kind): Path<ImportKind>,
    upload: ImportUpload,
) -> Result<Json<ImportPreview>> {
    imports::preview_import(&state, kind, upload).await.map(Json)
}

/// Import every row of a spreadsheet, or none
///
/// A file with errors is refused with `invalid_import`. Otherwise the response is a stream of
/// progress events, and the last one has the status `completed` or `failed`.
#[utoipa::path(post, path = "/staff/imports/{kind}", tag = "staff",
    params(("kind" = inline(ImportKind), Path)),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = OK, content_type = "text/event-stream", body = ImportEvent)))]
async fn run_import(
    State(state): State<AppState>,
    staff: Staff,
    Path(kind): Path<ImportKind>,
    upload: ImportUpload,
) -> Result<impl IntoResponse> {
    let receiver = imports::start_import(&state, staff.id, kind, upload).await?;
    let events = WatchStream::new(receiver).map(|progress| Event::default().json_data(progress));
    Ok(([("x-accel-buffering", "no")], Sse::new(events)))
}
