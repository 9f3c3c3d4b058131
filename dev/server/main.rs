//! The server's dev entry point: the real server with an adjustable clock, the clock's route, and
//! CORS for the browser preview.

mod adjustable_clock;

use std::process::ExitCode;

use tower_http::cors::CorsLayer;
use trecho_server::commands::run_command_line;
use trecho_server::commands::serve::{create_state, serve_api};
use trecho_server::routes::build_router;

use crate::adjustable_clock::ClockOffset;

#[tokio::main]
async fn main() -> ExitCode {
    run_command_line(async |config| {
        let offset = ClockOffset::default();
        let state = create_state(config, offset.to_clock()).await?;
        offset.follow_database(&state).await?;
        let router = build_router(&state)
            .merge(adjustable_clock::routes(&state, offset))
            .layer(CorsLayer::very_permissive().allow_credentials(false));
        serve_api(&state, router).await
    })
    .await
}
