# Deadlines follow the business calendar, so the queue is sorted in memory. This bounds what one request reads.
MAX_RECORDS_PER_SOURCE = 1_000
