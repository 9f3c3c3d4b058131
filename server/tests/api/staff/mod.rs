mod adjustments;
mod audit;
mod create_staff;
mod driver_tickets;
mod members;
mod sessions;
mod sign_in;
mod ticket_queue;
