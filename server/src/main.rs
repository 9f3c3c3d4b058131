use std::process::ExitCode;

use trecho_server::clock::Clock;
use trecho_server::commands::run_command_line;
use trecho_server::commands::serve::{create_state, serve_api};
use trecho_server::routes::build_router;

#[tokio::main]
async fn main() -> ExitCode {
    run_command_line(async |config| {
        let state = create_state(config, Clock::default()).await?;
        serve_api(&state, build_router(&state)).await
    })
    .await
}
