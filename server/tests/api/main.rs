//! Drives the HTTP API, with a database, a gateway mock and a clock for each test.

mod accounts;
mod bills;
mod cards;
mod fuel;
mod imports;
mod pix;
mod platform;
mod staff;
mod statement;
mod support;
