#!/bin/sh
# React Native's with-environment.sh sets NODE_BINARY.
exec "$NODE_BINARY" "$(dirname "$0")/../checkReleaseEnvironment.js"
