use std::ops::{Deref, DerefMut};

use jiff::Timestamp;
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use crate::events::{Event, EventKind};
use crate::state::AppState;

/// One database transaction, its time, and the events to publish once it commits.
///
/// It dereferences to its connection and exposes no pool, so a function that takes it cannot
/// acquire a second connection. Dropping it rolls back.
pub struct UnitOfWork {
    pub current_time: Timestamp,
    transaction: PgTransaction<'static>,
    events: Vec<Event>,
    state: AppState,
}

impl UnitOfWork {
    pub async fn begin(state: &AppState) -> sqlx::Result<Self> {
        let transaction = state.pool.begin().await?;
        Ok(Self {
            current_time: state.clock.now(),
            transaction,
            events: Vec::new(),
            state: state.clone(),
        })
    }

    /// `topic_id` is the id of an account or a station.
    pub fn queue_event(&mut self, topic_id: Uuid, kind: EventKind) {
        let event = Event { topic_id, kind };
        if !self.events.contains(&event) {
            self.events.push(event);
        }
    }

    pub async fn commit(self) -> sqlx::Result<()> {
        self.transaction.commit().await?;
        for event in self.events {
            self.state.events.publish_event(event);
        }
        Ok(())
    }
}

impl Deref for UnitOfWork {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for UnitOfWork {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
