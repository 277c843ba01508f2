import os
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_wheel(directory):
    """Install the wheel as docs/deployment.md does, and return the new bin directory."""
    environment_directory = directory / "environment"

    def run_command(*command):
        environment = os.environ | {"VIRTUAL_ENV": str(environment_directory)}
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)

    run_command(sys.executable, "-m", "venv", "--without-pip", environment_directory)
    run_command("poetry", "install", "--only=main", "--no-root")
    run_command("poetry", "build", "--format=wheel", f"--output={directory}")
    pip_command = [sys.executable, "-m", "pip", f"--python={environment_directory}"]
    run_command(*pip_command, "install", "--no-deps", "--no-index", *directory.glob("*.whl"))
    return environment_directory / "bin"
