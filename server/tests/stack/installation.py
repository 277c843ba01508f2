import os
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_wheel(directory):
    """Install the wheel as docs/deployment.md does, and return the new bin directory."""
    environment_directory = directory / "environment"
    bin_directory = environment_directory / "bin"

    def run_command(*command):
        environment = os.environ | {"VIRTUAL_ENV": str(environment_directory)}
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)

    run_command(sys.executable, "-m", "venv", environment_directory)
    run_command("poetry", "install", "--only=main", "--no-root")
    run_command("poetry", "build", "--format=wheel", f"--output={directory}")
    run_command(
        bin_directory / "pip", "install", "--no-deps", "--no-index", *directory.glob("*.whl")
    )
    return bin_directory
