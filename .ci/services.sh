# Installs the system packages that the tests need, and runs a temporary PostgreSQL cluster.

cluster_directory=
postgres_bin_directory=

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

# PostgreSQL refuses to run as root. Its own user may be unable to read the working directory.
run_as_cluster_owner() {
  if ((EUID == 0)); then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

# Prints the bin directory of the newest installed PostgreSQL server, or nothing.
find_postgres_bin_directory() {
  { compgen -G '/usr/lib/postgresql/*/bin/initdb' || true; } | sort -V | tail -n 1 | xargs -r dirname
}

find_free_port() {
  node -e "
    const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });
  "
}

install_missing_packages() {
  local packages=()
  [[ -n $(find_postgres_bin_directory) ]] || packages+=(postgresql)
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
  if ((${#packages[@]} > 0)); then
    run_as_root apt-get update
    run_as_root env DEBIAN_FRONTEND=noninteractive \
      apt-get install --yes --no-install-recommends "${packages[@]}"
  fi
}

# Starts a new cluster on a free loopback port and exports its DATABASE_URL.
start_database() {
  local port password
  port=$(find_free_port)
  password=$(node -p 'crypto.randomUUID()')
  postgres_bin_directory=$(find_postgres_bin_directory)
  cluster_directory=$(run_as_cluster_owner mktemp -d /tmp/topstitch-ci.XXXXXX)

  run_as_cluster_owner tee "$cluster_directory/password" <<<"$password" >/dev/null
  run_as_cluster_owner "$postgres_bin_directory/initdb" --pgdata "$cluster_directory/data" \
    --username postgres --pwfile "$cluster_directory/password" --auth scram-sha-256 \
    --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
  if ! run_as_cluster_owner "$postgres_bin_directory/pg_ctl" start --wait \
    --pgdata "$cluster_directory/data" --log "$cluster_directory/server.log" \
    --options "-h 127.0.0.1 -p $port -k $cluster_directory -c max_connections=300"; then
    cat "$cluster_directory/server.log" >&2
    return 1
  fi

  export DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres"
}

# Stops and deletes the cluster that start_database created, also after a failed start.
stop_database() {
  [[ -n $cluster_directory ]] || return 0
  if [[ -f $cluster_directory/data/postmaster.pid ]]; then
    run_as_cluster_owner "$postgres_bin_directory/pg_ctl" stop --silent --mode immediate \
      --pgdata "$cluster_directory/data"
  fi
  rm -rf "$cluster_directory"
}
