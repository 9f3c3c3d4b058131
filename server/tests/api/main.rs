//! Drives the HTTP API, with a database, a gateway mock and a clock for each test.

mod accounts;
mod bills;
mod cards;
mod fuel;
mod imports;
mod model;
mod pix;
mod platform;
mod staff;
mod statement;
mod support;
