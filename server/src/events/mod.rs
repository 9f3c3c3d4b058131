//! Invalidation events. They carry no data: a subscriber reads the database again.

pub mod relay;

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use uuid::Uuid;

const CHANNEL_CAPACITY: usize = 4;
const MAX_UNRELAYED_EVENTS: usize = 50_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum EventKind {
    DataChanged,
    /// A session may have ended, and data may have changed.
    SessionsChanged,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct Event {
    /// The id of an account or a station.
    pub topic_id: Uuid,
    pub kind: EventKind,
}

/// One broadcast channel for each topic that has a subscriber on this replica.
#[derive(Default)]
pub struct EventBus {
    channels: Mutex<HashMap<Uuid, broadcast::Sender<EventKind>>>,
    unrelayed_events: Mutex<Vec<Event>>,
}

impl EventBus {
    pub fn subscribe(self: &Arc<Self>, topic_id: Uuid) -> Subscription {
        let mut channels = lock_mutex(&self.channels);
        let sender =
            channels.entry(topic_id).or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY));
        Subscription { bus: self.clone(), topic_id, receiver: sender.subscribe() }
    }

    /// Delivers `event` here, and queues it for the other replicas.
    pub fn publish_event(&self, event: Event) {
        self.deliver_event(event);
        let mut unrelayed_events = lock_mutex(&self.unrelayed_events);
        if unrelayed_events.len() < MAX_UNRELAYED_EVENTS {
            unrelayed_events.push(event);
        }
    }

    fn deliver_event(&self, event: Event) {
        if let Some(sender) = lock_mutex(&self.channels).get(&event.topic_id) {
            sender.send(event.kind).ok();
        }
    }

    fn invalidate_all_topics(&self) {
        for sender in lock_mutex(&self.channels).values() {
            sender.send(EventKind::SessionsChanged).ok();
        }
    }

    fn take_unrelayed_events(&self) -> Vec<Event> {
        std::mem::take(&mut lock_mutex(&self.unrelayed_events))
    }
}

pub struct Subscription {
    bus: Arc<EventBus>,
    topic_id: Uuid,
    receiver: broadcast::Receiver<EventKind>,
}

impl Subscription {
    pub async fn receive_event(&mut self) -> EventKind {
        // A lagging receiver has missed events of either kind.
        self.receiver.recv().await.unwrap_or(EventKind::SessionsChanged)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut channels = lock_mutex(&self.bus.channels);
        if channels.get(&self.topic_id).is_some_and(|sender| sender.receiver_count() == 1) {
            channels.remove(&self.topic_id);
        }
    }
}

fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().expect("the lock holder cannot panic")
}
