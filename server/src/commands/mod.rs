//! The binary's subcommands.

mod create_staff;
mod export_locations;
mod import_postal_codes;
pub mod serve;

use std::process::ExitCode;

use clap::{Parser, ValueEnum};

use crate::config::{Config, DatabaseConfig};
use crate::db::connection::{MIGRATOR, open_connection};
use crate::{db, gateway, routes};

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the API and the console, and run the background jobs
    Serve(Box<Config>),
    /// Apply pending database migrations
    Migrate(DatabaseConfig),
    /// Create a staff member
    CreateStaff(create_staff::Arguments),
    /// Check balances against postings and holds
    VerifyLedger(DatabaseConfig),
    /// Load the table that fills addresses by CEP
    ImportPostalCodes(import_postal_codes::Arguments),
    /// Print the snapshot of stations and ATMs that the app bundles
    ExportLocations(export_locations::Arguments),
    /// Print an OpenAPI document
    PrintOpenapi { interface: Interface },
}

#[derive(Clone, ValueEnum)]
enum Interface {
    Server,
    Gateway,
}

/// Runs the subcommand in the process arguments. The entry point supplies `serve`.
pub async fn run_command_line(serve: impl AsyncFnOnce(Config) -> anyhow::Result<()>) -> ExitCode {
    let result = match Command::parse() {
        Command::Serve(config) => serve(*config).await,
        Command::Migrate(database) => migrate_database(&database).await,
        Command::CreateStaff(arguments) => create_staff::create_staff(arguments).await,
        Command::VerifyLedger(database) => verify_ledger(&database).await,
        Command::ImportPostalCodes(arguments) => {
            import_postal_codes::import_postal_codes(arguments).await
        }
        Command::ExportLocations(arguments) => export_locations::export_locations(arguments).await,
        Command::PrintOpenapi { interface } => print_openapi(interface),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn migrate_database(database: &DatabaseConfig) -> anyhow::Result<()> {
    Ok(MIGRATOR.run(&mut open_connection(database).await?).await?)
}

async fn verify_ledger(database: &DatabaseConfig) -> anyhow::Result<()> {
    let violations =
        db::ledger_check::list_violations(&mut open_connection(database).await?).await?;
    for violation in &violations {
        println!("{}", serde_json::to_string(violation)?);
    }
    anyhow::ensure!(
        violations.is_empty(),
        "the ledger check listed {} violations",
        violations.len()
    );
    println!("The ledger is consistent.");
    Ok(())
}

fn print_openapi(interface: Interface) -> anyhow::Result<()> {
    let document = match interface {
        Interface::Server => routes::openapi::build_openapi(),
        Interface::Gateway => gateway::build_openapi(),
    };
    println!("{}", document.to_pretty_json()?);
    Ok(())
}
