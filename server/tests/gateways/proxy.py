"""A TCP proxy on loopback that interrupts the connection to a test's own server."""

import socket
import socketserver
import threading
from contextlib import contextmanager, suppress
from select import select


class FaultProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        proxy = self.server
        remaining_bytes = proxy.byte_limit
        with socket.create_connection(("127.0.0.1", proxy.target_port)) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            with suppress(OSError):
                while not proxy.is_stopped.is_set():
                    for source in select(list(peers), [], [], 0.05)[0]:
                        chunk = source.recv(16384)
                        remaining_bytes -= len(chunk)
                        if remaining_bytes < 0 and proxy.stalls:
                            proxy.is_stopped.wait()
                        if not chunk or remaining_bytes < 0:
                            return
                        peers[source].sendall(chunk)


@contextmanager
def run_fault_proxy(target_port, *, byte_limit, stalls=False):
    """Yield a port whose connections drop, or stall, after `byte_limit` bytes in total."""
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), FaultProxyHandler) as proxy:
        proxy.target_port, proxy.byte_limit, proxy.stalls = target_port, byte_limit, stalls
        proxy.is_stopped = threading.Event()
        thread = threading.Thread(target=proxy.serve_forever, args=(0.02,))
        thread.start()
        try:
            yield proxy.server_address[1]
        finally:
            proxy.is_stopped.set()
            proxy.shutdown()
            thread.join()
