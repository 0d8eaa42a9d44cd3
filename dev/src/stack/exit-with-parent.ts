// Preloaded into each child process, so that none outlives a parent that was killed outright.
process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel?.unref();
