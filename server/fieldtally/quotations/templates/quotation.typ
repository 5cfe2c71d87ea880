// `values` holds the fields of QuotationView, and those that pdf.py adds.
#let values = json(bytes(sys.inputs.values))
#let is-draft = values.number == ""
#let reference = if is-draft { "Draft" } else { values.number }
#let has-discounts = values.items.any(item => item.discount != "")

#let brand = rgb("#065F46")
#let accent = rgb("#047857")
#let tint = rgb("#ECFDF5")
#let secondary = rgb("#4B5563")
#let divider = 0.5pt + rgb("#E5E7EB")

#let overline(body, fill: secondary) = text(7.5pt, fill, weight: 600, tracking: 0.3pt, body)
#let muted(body) = text(secondary, body)
#let join-lines(..lines) = lines.pos().filter(line => line not in ("", none)).join("\n")

#set document(title: "Quotation " + reference, author: values.seller_name)
#set text(
  9pt,
  rgb("#111827"),
  lang: "en",
  font: (
    "Poppins",
    "Noto Sans",
    "Noto Sans Arabic",
    "Noto Sans Devanagari",
    "Noto Sans Hebrew",
    "Noto Sans Thai",
    "WenQuanYi Micro Hei",
    "Noto Sans Symbols2",
  ),
)
#set par(leading: 0.7em)
#set strong(delta: 200)
// A long word, such as a URL, may break after every 8 characters instead of leaving its column.
#show regex("[!-~\p{Latin}\p{Greek}\p{Cyrillic}]{30,}"): word => {
  word.text.clusters().chunks(8).map(chunk => chunk.join()).join(box())
}
// No shipped font has emoji, which would print as empty boxes.
#show regex("\p{Emoji_Presentation}"): none

#set page(
  "a4",
  margin: (x: 18mm, top: 20mm, bottom: 24mm),
  background: {
    place(top, rect(width: 100%, height: 4mm, fill: gradient.linear(rgb("#10B981"), brand)))
    if is-draft { rotate(-30deg, text(120pt, rgb("#F4F5F7"), weight: 600)[DRAFT]) }
  },
  footer: context {
    set text(7.5pt, secondary)
    grid(
      columns: (1fr, auto),
      inset: (top: 8pt),
      stroke: (top: divider),
      [#values.seller_name · #reference],
      [#h(24pt) Page #counter(page).display() of #counter(page).final().first()],
    )
  },
)

// Letterhead
#grid(
  columns: (1fr, auto),
  column-gutter: 24pt,
  align: (left + horizon, right + horizon),
  if values.logo != none {
    let logo = image.with("/" + values.logo, alt: values.seller_name)
    context if measure(logo(height: 18mm)).width > 60mm { logo(width: 60mm) } else {
      logo(height: 18mm)
    }
  } else {
    text(16pt, brand, weight: 600, values.seller_name)
  },
  stack(
    spacing: 10pt,
    text(26pt, weight: 600)[Quotation],
    text(12pt, accent, weight: 600, reference),
  ),
)
#v(16pt)

// Parties
#let party(label, name, ..lines) = stack(
  spacing: 8pt,
  overline(label),
  text(11pt, weight: 600, name),
  muted(join-lines(..lines)),
)
#grid(
  columns: (1fr, 1fr),
  column-gutter: 28pt,
  party("PREPARED FOR", values.customer_name, values.customer_email),
  party(
    "FROM",
    values.seller_name,
    values.seller_address,
    if values.seller_tax_number != "" { "Tax number: " + values.seller_tax_number },
    if values.salesperson_name != values.seller_name { values.salesperson_name },
    values.salesperson_email,
  ),
)
#v(8pt)

// Summary
#let fact(label, body) = stack(spacing: 8pt, overline(label), text(11pt, weight: 600, body))
#block(fill: tint, radius: 8pt, inset: 14pt, grid(
  columns: (1fr, 1fr, auto),
  align: (left, left, right),
  fact("DATE", values.date),
  fact("VALID UNTIL", if values.valid_until == "" [Not set] else { values.valid_until }),
  fact("TOTAL (" + values.currency + ")", text(brand, values.total)),
))
#v(6pt)

// Items
#let build-row(index, item) = {
  let description = {
    item.title
    if item.details != "" { "\n" + text(8pt, secondary, item.details) }
  }
  // Only a long description continues on the next page.
  let is-long = item.details.split("\n").len() > 12 or (item.title + item.details).len() > 600
  (
    muted(str(index + 1)),
    description,
    item.quantity,
    item.unit_price,
    ..if has-discounts { (text(accent, item.discount),) },
    strong(item.amount),
  ).map(table.cell.with(breakable: is-long))
}
#let headings = ("#", "ITEM", "QTY", "UNIT PRICE", ..if has-discounts { ("DISCOUNT",) }, "AMOUNT")
#table(
  columns: (auto, 1fr, ..(auto,) * (headings.len() - 2)),
  align: (column, _) => if column < 2 { left } else { right },
  inset: 8pt,
  stroke: (_, row) => (bottom: if row == 0 { 1pt + brand } else { divider }),
  table.header(..headings.map(overline.with(fill: brand))),
  ..values.items.enumerate().map(entry => build-row(..entry)).flatten(),
)

// Totals
#align(right, block(breakable: false, width: 50%, {
  grid(
    columns: (1fr, auto),
    align: (left, right),
    inset: (x: 8pt, y: 5pt),
    muted[Subtotal],
    values.subtotal,
    ..if values.tax_rate != "" { (muted[Tax #values.tax_rate], values.tax_amount) },
  )
  set text(12pt, white, weight: 600)
  block(above: 7pt, fill: brand, radius: 6pt, inset: (x: 8pt, y: 11pt))[Total #h(1fr) #values.total]
}))

#for (label, body) in (("NOTES", values.notes), ("TERMS", values.terms)) {
  if body != "" {
    block(above: 18pt, below: 8pt, sticky: true, overline(label, fill: brand))
    let is-right-to-left = body.starts-with(regex("\P{L}*[\p{Arabic}\p{Hebrew}]"))
    set text(dir: rtl) if is-right-to-left
    block(width: 100%, muted(body))
  }
}
