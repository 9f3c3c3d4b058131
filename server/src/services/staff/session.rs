//! The state behind the staff cookie, stored by tower-sessions.

use anyhow::Context;
use derive_more::From;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use tower_sessions::{ExpiredDeletion, Session};
use tower_sessions_sqlx_store::PostgresStore;
use uuid::Uuid;

use crate::db::staff::{members, sign_in_attempts};
use crate::error::{INVALID_TOKEN, Result};
use crate::schemas::staff::members::StaffMember;
use crate::state::AppState;

const STAGE_KEY: &str = "stage";

#[derive(Clone, Copy, Serialize, Deserialize)]
pub(super) struct SessionIdentity {
    pub staff_id: Uuid,
    pub session_version: i32,
}

impl SessionIdentity {
    /// Reads the member on every request, so that disabling one takes effect at once.
    pub async fn require_member(self, state: &AppState) -> Result<StaffMember> {
        let mut connection = state.pool.acquire().await?;
        members::find_session_member(&mut connection, self.staff_id, self.session_version)
            .await?
            .ok_or_else(|| INVALID_TOKEN.with_detail("the staff session was ended").into())
    }
}

#[derive(Serialize, Deserialize)]
pub(super) enum SessionStage {
    AwaitingCode { identity: SessionIdentity, code_hash: Vec<u8>, expires_at: Timestamp },
    SignedIn(SessionIdentity),
}

/// Its methods acquire a connection, so their caller must hold none.
#[derive(From)]
pub struct StaffSession(Session);

impl StaffSession {
    pub async fn authenticate_member(&self, state: &AppState) -> Result<StaffMember> {
        match self.get_stage().await? {
            Some(SessionStage::SignedIn(identity)) => identity.require_member(state).await,
            _ => Err(INVALID_TOKEN.with_detail("the request has no signed-in staff cookie").into()),
        }
    }

    /// Marks the session as modified, so that the layer saves it with a new expiry.
    pub fn restart_idle_timeout(&self) {
        self.0.set_expiry(self.0.expiry());
    }

    pub(super) async fn get_stage(&self) -> Result<Option<SessionStage>> {
        Ok(self.0.get(STAGE_KEY).await.context("cannot load the staff session")?)
    }

    /// Also replaces the session id, so that a cookie known earlier gains no access.
    pub(super) async fn set_stage(&self, stage: SessionStage) -> Result<()> {
        self.0.cycle_id().await.context("cannot replace the staff session id")?;
        Ok(self.0.insert(STAGE_KEY, stage).await.context("cannot update the staff session")?)
    }

    pub(super) async fn delete_session(&self) -> Result<()> {
        Ok(self.0.flush().await.context("cannot delete the staff session")?)
    }
}

pub fn create_session_store(state: &AppState) -> PostgresStore {
    PostgresStore::new(state.pool.clone())
        .with_schema_name("public")
        .and_then(|store| store.with_table_name("staff_sessions"))
        .expect("the schema and table names are valid identifiers")
}

/// Deletes expired sessions and a batch of ended throttling windows, and returns the batch's size.
pub async fn delete_expired_sign_ins(state: &AppState) -> Result<usize> {
    create_session_store(state).delete_expired().await.context("cannot delete staff sessions")?;
    let mut connection = state.pool.acquire().await?;
    Ok(sign_in_attempts::delete_ended_windows(&mut connection, state.clock.now()).await?)
}
