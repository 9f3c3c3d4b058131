//! Turns a spreadsheet of stations or ATMs into a plan of changes.
//!
//! `table` reads the file, `mapping` assigns its columns to fields, `rows` parses the cells, and
//! `plan` compares the result with the stored records.

pub mod cells;
pub mod field;
pub mod mapping;
pub mod plan;
pub mod record;
pub mod rows;
pub mod table;
