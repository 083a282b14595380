package ca.nordet.wear.logic

import org.junit.Assert.assertEquals
import org.junit.Test
import java.time.Instant

class WatchSummaryTest {
    private val calmSummary = readSummary("summary-calm")

    @Test
    fun `temperature is current at 89 minutes`() {
        val display = calmSummary.temperature.getDisplay(Instant.parse("2027-07-13T21:29:00Z"))

        assertEquals(DisplayStyle.NORMAL, display.style)
    }

    @Test
    fun `temperature is grey at 91 minutes`() {
        val display = calmSummary.temperature.getDisplay(Instant.parse("2027-07-13T21:31:00Z"))

        assertEquals("#939DB0", display.textColor)
    }

    @Test
    fun `dry estimate is withdrawn once stale`() {
        val display = calmSummary.rain.getDisplay(Instant.parse("2027-07-13T20:48:00Z"))

        assertEquals("Next hour unknown", display.rowText)
    }

    @Test
    fun `no radar is not dry`() {
        assertEquals("Aucun radar", readSummary("summary-no-radar-fr").rain.getDisplay(REQUEST_TIME).rowText)
    }

    @Test
    fun `unknown warnings are not zero`() {
        assertEquals("?", readSummary("summary-unavailable").alerts.getDisplay(REQUEST_TIME).value)
    }
}
