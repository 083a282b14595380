package ca.nordet.wear.logic

import com.sun.net.httpserver.HttpServer
import org.junit.Assert.assertEquals
import org.junit.Assert.assertThrows
import org.junit.Assert.assertTrue
import org.junit.Before
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.net.InetSocketAddress
import java.time.ZoneId

class WatchRepositoryTest {
    @get:Rule
    val directory = TemporaryFolder()

    private val home = CONFIG.places.first()

    private fun createRepository() = WatchRepository(directory.root)

    @Before
    fun saveConfig() = createRepository().saveConfig(readFixture("config"))

    /** Fetches from a loopback server that gives this response. */
    private fun fetchHome(
        body: String = "{}",
        statusCode: Int = 200,
    ): PlaceState {
        val server = HttpServer.create(InetSocketAddress("127.0.0.1", 0), 0)
        server.createContext("/watch/summary") { exchange ->
            exchange.sendResponseHeaders(statusCode, 0)
            exchange.responseBody.use { it.write(body.toByteArray()) }
        }
        server.start()
        try {
            return createRepository().fetchState(home, CONFIG.copy(apiUrl = "http://127.0.0.1:${server.address.port}"))
        } finally {
            server.stop(0)
        }
    }

    @Test
    fun `summary URL has the rounded point and the locale`() {
        assertEquals(
            "https://api.nordet.example/watch/summary?lat=45.42&lon=-75.7&locale=en&timeZone=America%2FToronto",
            CONFIG.createSummaryUrl(home, ZoneId.of("America/Toronto")),
        )
    }

    @Test
    fun `config survives a restart`() {
        assertEquals(listOf("Home", "Cottage"), createRepository().loadConfig()?.places?.map { it.name })
    }

    @Test
    fun `invalid config keeps the stored one`() {
        assertThrows(IllegalArgumentException::class.java) { createRepository().saveConfig("{}") }

        assertEquals(CONFIG, createRepository().loadConfig())
    }

    @Test
    fun `fetch returns the response`() {
        assertEquals(readSummary("summary-storm"), fetchHome(readFixture("summary-storm")).summary)
    }

    @Test
    fun `failed request is reported`() {
        assertTrue(fetchHome(statusCode = 503).hasFailed)
    }

    @Test
    fun `failed request keeps the cached temperature as stale`() {
        fetchHome(readFixture("summary-calm"))

        val summary = fetchHome(statusCode = 503).summary

        assertEquals(DisplayStyle.STALE, summary?.temperature?.getDisplay(REQUEST_TIME)?.style)
    }

    @Test
    fun `failed request withdraws a recent all-clear`() {
        fetchHome(readFixture("summary-calm"))

        val summary = fetchHome(statusCode = 503).summary

        assertEquals("?", summary?.alerts?.getDisplay(REQUEST_TIME)?.value)
    }

    @Test
    fun `malformed response keeps the cache`() {
        fetchHome(readFixture("summary-calm"))

        val state = fetchHome(body = "{}")

        assertEquals(readSummary("summary-calm").markStale(), state.summary)
    }

    @Test
    fun `deleted place leaves no summary`() {
        fetchHome(readFixture("summary-calm"))

        createRepository().saveConfig(readFixture("config-empty-fr"))

        assertEquals(listOf("config.json"), directory.root.list()?.toList())
    }
}
