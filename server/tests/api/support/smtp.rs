use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

pub const UNKNOWN_MAILBOX: &str = "unknown@example.com";

/// An SMTP server that accepts every recipient but `UNKNOWN_MAILBOX`.
#[derive(Clone)]
pub struct SmtpInbox {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpInbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let inbox = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Arc::default(),
        };
        let server = inbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        inbox
    }

    /// Returns the bodies sent to `address`, oldest first and still in their transfer encoding.
    pub fn list_messages(&self, address: &str) -> Vec<String> {
        let messages = self.messages.lock().unwrap();
        messages
            .iter()
            .filter_map(|message| message.split_once("\n\n"))
            .filter(|(headers, _)| headers.contains(&format!("To: {address}")))
            .map(|(_, body)| body.to_owned())
            .collect()
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command.contains(UNKNOWN_MAILBOX) {
                let reply = format!("550 <{UNKNOWN_MAILBOX}>: user unknown\r\n");
                writer.write_all(reply.as_bytes()).await?;
                continue;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
