package ca.nordet.wear.logic

import java.io.File
import java.time.Instant

/** The time of the fixtures' request. Their observation is from 20:00. */
val REQUEST_TIME: Instant = Instant.parse("2027-07-13T20:42:00Z")

val CONFIG = parseConfig(readFixture("config"))
val EMPTY_CONFIG = parseConfig(readFixture("config-empty-fr"))

fun readFixture(name: String) = File("test/fixtures/watch/$name.json").readText()

fun readSummary(name: String) = parseSummary(readFixture(name))
