//! The Trecho API server. Imports point one way: routes and jobs, services, db and gateway,
//! schemas, domain.

pub mod clock;
pub mod commands;
pub mod config;
pub mod crypto;
pub mod db;
pub mod domain;
pub mod error;
pub mod events;
pub mod gateway;
pub mod http;
pub mod jobs;
pub mod routes;
pub mod schemas;
pub mod services;
pub mod state;
pub mod telemetry;

/// Its size classes leave the unused pages of an idle connection's buffers out of resident memory.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
