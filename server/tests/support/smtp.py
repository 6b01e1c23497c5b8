"""An SMTP server on loopback that can stop answering."""

from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.is_silent:
            self.rfile.read()
            return
        self.wfile.write(b"220 Ready\r\n")
        for command in self.rfile:
            if command.upper().startswith(b"DATA"):
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(b"250 OK\r\n")


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.is_silent = False
        self.messages = []

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]
