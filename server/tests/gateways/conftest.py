from tests.gateways.sshd import sftp_settings, sshd

__all__ = ["sftp_settings", "sshd"]
