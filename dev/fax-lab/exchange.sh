#!/bin/bash
# The first process of the lab's own process and mount namespaces, started by start.ts. When its
# standard input closes it ends, and the kernel ends everything that it started.
set -eu
programs=$1 lab=$2 port=$3 node=$4
spool=$lab/spool

await() { until "$@"; do sleep 0.2; done; }
listening() { ss -Hltn "sport = $port" | grep -q .; }

start() {
  # A software modem that misses its 20 ms turn on a busy machine drops the call.
  chrt --rr --pid 10 $BASHPID || renice -n -20 $BASHPID

  mount --bind "$lab/modems" /etc/iaxmodem
  mount -t tmpfs devices /dev/shm

  # iaxmodem listens on every interface, so the modems get a network that has only loopback.
  exec 3< <(exec unshare --net sh -c 'ip link set lo up && echo $$ && exec sleep infinity')
  read -r network <&3
  for modem in /etc/iaxmodem/*; do
    nsenter --net --target "$network" "$programs/usr/bin/iaxmodem" "${modem##*/}" &>/dev/null &
    await test -e "/dev/shm/${modem##*/}"
  done
  busy_port=$(sed -n 's/^server .*://p' /etc/iaxmodem/redialler)
  exec 4< <(nsenter --net --target "$network" "$node" --import tsx busy-tone.ts "$busy_port")
  read -r <&4

  "$programs/usr/sbin/faxq" -D -q "$spool" &
  await test -p "$spool/FIFO"
  "$programs/usr/sbin/hfaxd" -d -q "$spool" -l 127.0.0.1 -i "$port" &
  for config in "$spool"/etc/config.shm_*; do
    "$programs/usr/sbin/faxgetty" -q "$spool" "/dev/shm/${config##*_}" &
  done
  for config in "$spool"/etc/config.shm_*; do
    await grep -qs 'Running and idle' "$spool/status/${config##*.}"
  done

  await listening

  # A modem turns calls away for five seconds after faxgetty has reset it.
  sleep 6
  touch "$lab/ready"
  wait
}

start </dev/null &
read -r || true
cd / && rm -rf "$lab"
