-- KEYS[1] is a sorted set of events, scored by their time in milliseconds. The script drops the events that are older
-- than the period, and adds one if fewer than capacity are left. It returns the number that were left, and the
-- milliseconds until the oldest of them expires.
local key = KEYS[1]
local now, period, capacity, eventID = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3]), ARGV[4]

redis.call('ZREMRANGEBYSCORE', key, '-inf', now - period)
local eventCount = redis.call('ZCARD', key)
local oldestTime = redis.call('ZRANGE', key, 0, 0, 'WITHSCORES')[2] or now
if eventCount < capacity then
  redis.call('ZADD', key, now, eventID)
  redis.call('PEXPIRE', key, period)
end
return { eventCount, oldestTime + period - now }
