//! The server's parsers, compiled from their source files. A dependency on `trecho-server` would
//! also build and instrument its HTTP, TLS and image libraries.

#[path = "../../src/domain"]
pub mod domain {
    pub mod cents;
    pub mod formats;
    pub mod time;
}
